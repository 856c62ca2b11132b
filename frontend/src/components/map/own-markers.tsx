import type { Point } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import type { MyPlace } from '../../stores/search';
import { useAppTheme } from '../../styles';
import { useMapColors } from '../../styles/map-colors';
import { Icon } from '../ui';
import { MapMarker } from './map-marker';

const SIZE = 36;

export function MyPlaceMarker({ place }: { place: MyPlace }): ReactNode {
  const { inverseSurface: fill, inverseOnSurface: ink } = useAppTheme().colors;
  return (
    <MapMarker
      lat={place.lat}
      lng={place.lng}
      width={SIZE}
      height={SIZE}
      label={t('map.myPlace', { label: place.label })}
      look={fill}
      zIndex={1}
    >
      <View style={[styles.disc, { backgroundColor: fill, borderColor: ink }]}>
        <Icon name="star" size={18} color={ink} />
      </View>
    </MapMarker>
  );
}

export function MyLocationMarker({ point }: { point: Point }): ReactNode {
  const { accentFill, onAccent } = useAppTheme().colors;
  const { locationHalo } = useMapColors();
  return (
    <MapMarker
      lat={point.lat}
      lng={point.lng}
      width={SIZE}
      height={SIZE}
      label={t('map.myLocation')}
      look={locationHalo}
      zIndex={1}
    >
      <View style={[styles.halo, { backgroundColor: locationHalo }]}>
        <View
          style={[
            styles.dot,
            { backgroundColor: accentFill, borderColor: onAccent },
          ]}
        />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SIZE / 2,
  },
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
  dot: { width: 18, height: 18, borderWidth: 3, borderRadius: 9 },
});
