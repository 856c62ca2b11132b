import type { Point } from '@flatshare/contract';
import Constants from 'expo-constants';
import {
  type ReactElement,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  Polygon,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useMapColors } from '../../styles/map-colors';
import { useAppTheme } from '../../styles';
import {
  fitCamera,
  getVisibleBbox,
  MAX_ZOOM,
  MIN_ZOOM,
  type Viewport,
} from './camera';
import { getGoogleStyle } from './google-style';
import type { MapSurfaceProps } from './surface-props';

const MOVE_MS = 350;
/** Apple's map takes its limit as a height in metres. This is about MIN_ZOOM. */
const APPLE_ZOOM_RANGE = { maxCenterCoordinateDistance: 5_000_000 };

/** Google's map crashes on iOS without a key, so there Apple's stands in. */
function usesGoogle(): boolean {
  return (
    Platform.OS !== 'ios' || Constants.expoConfig?.extra?.hasIosMapsKey === true
  );
}

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(viewport: Viewport): Region {
  const [west, south, east, north] = getVisibleBbox(viewport);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function MapSurface({
  ref,
  initialCamera,
  size,
  isStatic = false,
  outlines,
  onSettle,
  onPress,
  children,
}: MapSurfaceProps): ReactElement {
  const { dark: isDark } = useAppTheme();
  const colors = useMapColors();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() =>
    toRegion({ camera: initialCamera, size }),
  );
  // Android drops a move made before the map is ready, and reports a guessed zoom until then.
  const isReady = useRef(false);
  const wantedRegion = useRef(initialRegion);
  const googleStyle = useMemo(
    () => getGoogleStyle({ colors, isDark }),
    [colors, isDark],
  );

  useImperativeHandle(ref, () => ({
    moveTo: ({ camera, isAnimated }) => {
      wantedRegion.current = toRegion({ camera, size });
      if (!isReady.current) return;
      mapRef.current?.animateToRegion(
        wantedRegion.current,
        isAnimated ? MOVE_MS : 0,
      );
    },
  }));

  // Android is ready again each time that its screen is uncovered.
  function handleReady(): void {
    isReady.current = true;
    if (wantedRegion.current === initialRegion) return;
    mapRef.current?.animateToRegion(wantedRegion.current, 0);
  }

  // The event's region is centred differently by each provider. The boundaries are not.
  async function reportCamera(): Promise<void> {
    if (!isReady.current || !onSettle) return;
    const bounds = await mapRef.current?.getMapBoundaries().catch(() => null);
    if (!bounds) return;
    const { southWest, northEast } = bounds;
    const camera = fitCamera({
      bbox: [
        southWest.longitude,
        southWest.latitude,
        northEast.longitude,
        northEast.latitude,
      ],
      size,
    });
    wantedRegion.current = toRegion({ camera, size });
    onSettle(camera);
  }

  return (
    <MapView
      ref={mapRef}
      testID="map-surface"
      style={StyleSheet.absoluteFill}
      provider={usesGoogle() ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      initialRegion={initialRegion}
      customMapStyle={googleStyle}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      minZoomLevel={usesGoogle() ? MIN_ZOOM : undefined}
      maxZoomLevel={usesGoogle() ? MAX_ZOOM : undefined}
      cameraZoomRange={usesGoogle() ? undefined : APPLE_ZOOM_RANGE}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleReady}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {outlines.map((outline, index) => (
        <Polygon
          key={index}
          coordinates={outline.map(toLatLng)}
          strokeColor={colors.areaLine}
          strokeWidth={2}
          fillColor={isStatic ? colors.circleFill : 'transparent'}
        />
      ))}
      {children}
    </MapView>
  );
}
