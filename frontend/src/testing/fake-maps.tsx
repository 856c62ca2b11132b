import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

// Stands in for react-native-maps, whose views are native:
// jest.mock('react-native-maps', () => require('../../testing/fake-maps')).

export const PROVIDER_GOOGLE = 'google';
export const PROVIDER_DEFAULT = undefined;

export const fakeMap = {
  region: { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 },
  /** The label of each marker, each time that it renders. */
  drawnMarkers: [] as (string | undefined)[],
  /** Moves the map as a finger would. */
  moveTo: (_region: Region): void => {},
};

export default function MapView({
  ref,
  ...props
}: MapViewProps & { ref: Ref<object> }): ReactNode {
  const firstProps = useRef(props);
  useEffect(() => {
    fakeMap.moveTo = (region) => {
      fakeMap.region = region;
      props.onRegionChangeComplete?.(region, {});
    };
  });
  useEffect(() => {
    fakeMap.region = firstProps.current.initialRegion!;
    firstProps.current.onMapReady?.();
  }, []);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region: Region) => fakeMap.moveTo(region),
    getMapBoundaries: async () => {
      const { latitude, longitude, latitudeDelta, longitudeDelta } =
        fakeMap.region;
      const [southWest, northEast] = [-0.5, 0.5].map((side) => ({
        latitude: latitude + side * latitudeDelta,
        longitude: longitude + side * longitudeDelta,
      }));
      return { southWest, northEast };
    },
  }));
  return <View {...(props as ViewProps)} />;
}

export function Marker(props: ViewProps): ReactNode {
  useEffect(() => void fakeMap.drawnMarkers.push(props.accessibilityLabel));
  return <View {...props} />;
}

export function Polygon(props: ViewProps): ReactNode {
  return <View testID="map-outline" {...props} />;
}
