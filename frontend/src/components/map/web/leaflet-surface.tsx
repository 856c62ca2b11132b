import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, Text } from 'react-native';
import { t } from '../../../locales';
import { useMapColors } from '../../../styles/map-colors';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '../camera';
import type { MapSurfaceProps } from '../surface-props';
import { GroundLayer } from './ground-layer';
import { LabelLayer } from './label-layer';
import { type AddMarker, MarkerHost } from './marker-host';

const MARKER_CLASS = 'map-marker';
const Z_INDEX_STEP = 10_000;
const FURTHEST_BOUNDS = L.latLngBounds([38, -32], [69, 26]);

type LeafletParts = { map: L.Map; labels: LabelLayer; addMarker: AddMarker };

/** Leaflet rounds a shape's corners to whole pixels, which makes a small circle wobble. */
class SmoothMap extends L.Map {
  override latLngToLayerPoint(point: L.LatLngExpression): L.Point {
    return this.project(point).subtract(this.getPixelOrigin());
  }
}

function createMap({
  container,
  camera,
  isStatic,
}: {
  container: HTMLElement;
  camera: Camera;
  isStatic: boolean;
}): LeafletParts {
  const map = new SmoothMap(container, {
    center: camera.center,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: FURTHEST_BOUNDS,
    maxBoundsViscosity: 1,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    fadeAnimation: false,
    keyboard: !isStatic,
    renderer: L.svg({ padding: 1 }),
  });
  const labels = new LabelLayer(map);

  function addMarker({
    element,
    zIndex,
    ...box
  }: Parameters<AddMarker>[0]): () => void {
    const marker = L.marker(box, {
      icon: L.divIcon({
        html: element,
        className: MARKER_CLASS,
        iconSize: [box.width, box.height],
      }),
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    }).addTo(map);
    const stopAvoiding = labels.avoid(box);
    return () => {
      marker.remove();
      stopAvoiding();
    };
  }

  return { map, labels, addMarker };
}

export function LeafletSurface({
  ref,
  initialCamera,
  size,
  isStatic = false,
  outlines,
  onSettle,
  onPress,
  children,
}: MapSurfaceProps): ReactElement {
  const colors = useMapColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const [startCamera] = useState(initialCamera);
  const [parts, setParts] = useState<LeafletParts>();
  const map = parts?.map;
  const handleSettle = useEffectEvent((camera: Camera) => onSettle?.(camera));
  const handlePress = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const created = createMap({ container, camera: startCamera, isStatic });
    created.map.on('moveend', () => {
      const { lat, lng } = created.map.getCenter();
      handleSettle({ center: { lat, lng }, zoom: created.map.getZoom() });
    });
    created.map.on('click', () => handlePress());
    // A drag that starts on a pin ends with a click on it, as the pin moves with the pointer.
    let wasDragged = false;
    created.map.on('dragstart', () => (wasDragged = true));
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    container.addEventListener(
      'pointerdown',
      () => (wasDragged = false),
      options,
    );
    container.addEventListener(
      'click',
      (event) => {
        if (wasDragged) event.stopPropagation();
        wasDragged = false;
      },
      options,
    );
    setParts(created);
    return () => {
      listening.abort();
      created.labels.stop();
      removeMap(created.map);
    };
  }, [startCamera, isStatic]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ camera, isAnimated }) => {
      map?.setView(camera.center, camera.zoom, { animate: isAnimated });
    },
  }));

  useEffect(() => {
    map?.invalidateSize({ animate: false });
  }, [map, size]);

  useEffect(() => {
    if (!parts) return;
    const ground = new GroundLayer(colors).addTo(parts.map);
    parts.labels.showFrom(ground);
    return () => void ground.remove();
  }, [parts, colors]);

  useEffect(() => {
    if (!map) return;
    const shapes = L.layerGroup(
      outlines.map((outline) =>
        L.polygon(outline, {
          color: colors.areaLine,
          weight: 2,
          fillColor: colors.circleFill,
          fill: isStatic,
          fillOpacity: 1,
          smoothFactor: 0,
          interactive: false,
        }),
      ),
    ).addTo(map);
    return () => void shapes.remove();
  }, [map, outlines, colors, isStatic]);

  return (
    <>
      <div
        ref={containerRef}
        role={isStatic ? undefined : 'region'}
        aria-label={isStatic ? undefined : t('map.region')}
        data-testid="map-surface"
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: colors.land,
          outlineOffset: -2,
        }}
      />
      <Text
        style={[
          styles.credit,
          { color: colors.quietText, backgroundColor: colors.halo },
        ]}
      >
        {t('map.credit')}
      </Text>
      {parts && <MarkerHost value={parts.addMarker}>{children}</MarkerHost>}
    </>
  );
}

/** Leaflet 1.9 ends a zoom on a timer, which throws if the map has gone by then. */
function removeMap(map: L.Map): void {
  const LONGEST_ZOOM_MS = 300;
  map.off('moveend');
  setTimeout(() => map.remove(), LONGEST_ZOOM_MS);
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderTopLeftRadius: 4,
    fontSize: 9,
    lineHeight: 12,
    textAlign: 'right',
  },
});
