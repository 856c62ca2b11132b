import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from './surface-props';

const MIDDLE = { x: 0.5, y: 0.5 };

/** Google draws a marker from a snapshot of its child, so a new look needs a new marker. */
export function MapMarker(props: MapMarkerProps): ReactElement {
  return <SnapshotMarker key={props.look} {...props} />;
}

function SnapshotMarker({
  lat,
  lng,
  width,
  height,
  label,
  zIndex,
  isSelected,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={MIDDLE}
      zIndex={zIndex}
      tracksViewChanges={!isLaidOut}
      tappable={onPress !== undefined}
      stopPropagation
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
    >
      <View
        collapsable={false}
        style={{ width, height }}
        onLayout={() => setIsLaidOut(true)}
      >
        {children}
      </View>
    </Marker>
  );
}
