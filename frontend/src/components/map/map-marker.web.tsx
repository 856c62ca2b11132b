import { type ReactElement, use, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import type { MapMarkerProps } from './surface-props';
import { MarkerHost } from './web/marker-host';

export function MapMarker({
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
  const addMarker = use(MarkerHost);
  const [element] = useState(() => document.createElement('div'));

  useLayoutEffect(
    () => addMarker?.({ element, lat, lng, width, height, zIndex }),
    [addMarker, element, lat, lng, width, height, zIndex],
  );

  const picture = (
    <View role="img" aria-label={label} style={{ width, height }}>
      {children}
    </View>
  );
  return createPortal(
    onPress ? (
      <Pressable
        role="button"
        aria-expanded={isSelected}
        onPress={onPress}
        style={({ pressed }) => ({
          borderRadius: height / 2,
          transform: [{ scale: pressed ? 0.94 : 1 }],
        })}
      >
        {picture}
      </Pressable>
    ) : (
      picture
    ),
    element,
  );
}
