import {
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { useSearchStore } from '../../stores/search';
import { space, TOUCH_TARGET } from '../../styles';
import { useMapColors } from '../../styles/map-colors';
import { clampZoom, MAX_ZOOM, MIN_ZOOM, type Size } from './camera';
import type { Pin } from './cluster-pins';
import { DrawingPad } from './drawing-pad';
import { ControlGroup, type MapAction, MapPill } from './map-controls';
import { MapStatus } from './map-status';
import { MapSurface } from './map-surface';
import { MeasuredBox } from './measured-box';
import { outlineSearch } from './outlines';
import { MyLocationMarker, MyPlaceMarker } from './own-markers';
import { isPinSelected, resolvePinPress, type Selection } from './pin-press';
import { PricePin } from './price-pin';
import { revealPin } from './reveal-pin';
import { SelectionCards } from './selection-cards';
import { useMyLocation } from './use-my-location';
import { usePins } from './use-pins';
import { useSearchCamera } from './use-search-camera';

const NEARBY_ZOOM = 13.5;

type SearchMapProps = { onOpenAd: (adId: string) => void };

/** The search's results as price pins. It fills its parent. */
export function SearchMap({ onOpenAd }: SearchMapProps): ReactNode {
  const { land } = useMapColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <MeasuredBox
      testID="search-map"
      style={[styles.frame, { backgroundColor: land, marginBottom: bottom }]}
    >
      {(size) => <SizedSearchMap size={size} onOpenAd={onOpenAd} />}
    </MeasuredBox>
  );
}

/** A selection lasts through panning, and ends when the search is changed in any other way. */
function useSelection(): [
  Selection | undefined,
  (selection?: Selection) => void,
] {
  const searchKey = useSearchStore(({ criteria }) =>
    JSON.stringify({ ...criteria, bbox: undefined }),
  );
  const [chosen, setChosen] = useState<{
    selection?: Selection;
    searchKey: string;
  }>();
  if (chosen && chosen.searchKey !== searchKey) setChosen(undefined);
  return [
    chosen?.selection,
    (selection) => setChosen({ selection, searchKey }),
  ];
}

function SizedSearchMap({
  size,
  onOpenAd,
}: SearchMapProps & { size: Size }): ReactNode {
  const areas = useSearchStore(({ criteria }) => criteria.areas);
  const polygon = useSearchStore(({ criteria }) => criteria.polygon);
  const myPlace = useSearchStore((state) => state.myPlace);
  const outlines = useMemo(
    () => outlineSearch({ areas, polygon }),
    [areas, polygon],
  );
  const view = useSearchCamera(size);
  const { camera, isFollowing } = view;
  const viewport = { camera, size };
  const { pins, query } = usePins({ viewport, isFollowing });
  const myLocation = useMyLocation();
  const [selection, select] = useSelection();
  const [isDrawing, setIsDrawing] = useState(false);
  const hasLeftSearch = view.hasStrayed && !isFollowing;

  function pressPin(pin: Pin): void {
    const outcome = resolvePinPress({ pin, viewport });
    select('selection' in outcome ? outcome.selection : undefined);
    if ('camera' in outcome) return view.moveTo(outcome.camera);
    const revealing = revealPin({ pin, viewport });
    if (revealing) view.moveTo(revealing);
  }

  // One handler for good, so that no pin redraws because the map around it did.
  const latestPressPin = useRef(pressPin);
  useLayoutEffect(() => {
    latestPressPin.current = pressPin;
  });
  const handlePinPress = useCallback(
    (pin: Pin) => latestPressPin.current(pin),
    [],
  );

  async function searchNearMe(): Promise<void> {
    const center = await myLocation.locate();
    if (!center) return;
    select();
    view.searchView({ center, zoom: NEARBY_ZOOM });
  }

  function zoomBy(step: number): void {
    view.moveTo({ ...camera, zoom: clampZoom(camera.zoom + step) });
  }

  const locateAction: MapAction = {
    icon: 'crosshairs-gps',
    label: t('map.locate'),
    isDisabled: myLocation.isLocating,
    onPress: () => void searchNearMe(),
  };
  const drawAction: MapAction = {
    icon: 'gesture',
    label: t('map.draw.start'),
    onPress: () => {
      select();
      setIsDrawing(true);
    },
  };
  const returnAction: MapAction = {
    icon: 'fit-to-screen-outline',
    label: t('map.backToSearch'),
    onPress: view.showSearchArea,
  };
  const zoomActions: MapAction[] = [
    {
      icon: 'plus',
      label: t('map.zoomIn'),
      isDisabled: camera.zoom >= MAX_ZOOM,
      onPress: () => zoomBy(1),
    },
    {
      icon: 'minus',
      label: t('map.zoomOut'),
      isDisabled: camera.zoom <= MIN_ZOOM,
      onPress: () => zoomBy(-1),
    },
  ];

  return (
    <>
      <MapSurface
        ref={view.surfaceRef}
        initialCamera={camera}
        size={size}
        outlines={outlines}
        onSettle={view.handleSettle}
        onPress={() => select()}
      >
        {myPlace && <MyPlaceMarker place={myPlace} />}
        {myLocation.point && <MyLocationMarker point={myLocation.point} />}
        {!isDrawing &&
          pins.map((pin) => (
            <PricePin
              key={pin.key}
              pin={pin}
              isSelected={isPinSelected({ pin, selection })}
              onPress={handlePinPress}
            />
          ))}
      </MapSurface>
      {isDrawing ? (
        <DrawingPad
          viewport={viewport}
          onCancel={() => setIsDrawing(false)}
          onDrawn={(drawn) => {
            setIsDrawing(false);
            view.searchPolygon(drawn);
          }}
        />
      ) : (
        <>
          <View style={styles.notices}>
            {hasLeftSearch && (
              <MapPill
                isPrimary
                icon="magnify"
                label={t('map.searchHere')}
                onPress={() => view.searchView(camera)}
              />
            )}
            <MapStatus
              query={query}
              isEmpty={pins.length === 0 && !hasLeftSearch}
            />
          </View>
          {hasLeftSearch && (
            <View style={styles.leftControls}>
              <ControlGroup actions={[returnAction]} />
            </View>
          )}
          <View style={styles.rightControls}>
            <ControlGroup
              actions={
                myLocation.isOffered ? [drawAction, locateAction] : [drawAction]
              }
            />
          </View>
          {!selection && (
            <View style={styles.zoomControls}>
              <ControlGroup actions={zoomActions} />
            </View>
          )}
        </>
      )}
      {selection && (
        <SelectionCards
          key={selection.pinKey}
          selection={selection}
          width={size.width}
          onOpenAd={onOpenAd}
          onClose={() => select()}
        />
      )}
    </>
  );
}

const floating = {
  position: 'absolute',
  top: space.md,
  gap: space.sm,
  pointerEvents: 'box-none',
} as const;
const BESIDE_CONTROLS = space.md + TOUCH_TARGET + space.sm;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  notices: {
    ...floating,
    left: BESIDE_CONTROLS,
    right: BESIDE_CONTROLS,
    alignItems: 'center',
  },
  leftControls: { ...floating, left: space.md },
  // On the right they would cover London when the whole UK is in view.
  zoomControls: { position: 'absolute', left: space.md, bottom: TOUCH_TARGET },
  rightControls: { ...floating, right: space.md },
});
