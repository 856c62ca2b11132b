import { getCriteriaBounds } from '@flatshare/contract';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { getWhere, useSearchStore, type Where } from '../../stores/search';
import {
  type Camera,
  fitCamera,
  getVisibleBbox,
  isSameCamera,
  type Size,
} from './camera';
import type { MapHandle } from './surface-props';

const AREA_PADDING = 20;
const CLOSEST_AREA_ZOOM = 15.5;

export type SearchCamera = {
  surfaceRef: RefObject<MapHandle | null>;
  camera: Camera;
  /** The search is the visible map, and moves with it. */
  isFollowing: boolean;
  /** The map has left the view in which the search was made. */
  hasStrayed: boolean;
  handleSettle: (camera: Camera) => void;
  moveTo: (camera: Camera) => void;
  showSearchArea: () => void;
  /** Searches what a camera sees, moving there if need be. */
  searchView: (camera: Camera) => void;
  searchPolygon: (polygon: number[]) => void;
};

function isVisibleMap({ bbox, areas, polygon }: Where): boolean {
  return bbox !== undefined && !areas && !polygon;
}

function frameWhere({ where, size }: { where: Where; size: Size }): Camera {
  const bbox = getCriteriaBounds(where);
  return isVisibleMap(where)
    ? fitCamera({ bbox, size })
    : fitCamera({
        bbox,
        size,
        padding: AREA_PADDING,
        maxZoom: CLOSEST_AREA_ZOOM,
      });
}

function readWhere(): Where {
  return getWhere(useSearchStore.getState().criteria);
}

/** Keeps the map and the searched place in step, whichever of them changes. */
export function useSearchCamera(size: Size): SearchCamera {
  const surfaceRef = useRef<MapHandle>(null);
  const whereKey = useSearchStore(({ criteria }) =>
    JSON.stringify(getWhere(criteria)),
  );
  const isFollowing = useSearchStore(({ criteria }) => isVisibleMap(criteria));
  const [camera, setCamera] = useState(() =>
    frameWhere({ where: readWhere(), size }),
  );
  const [home, setHome] = useState(camera);
  // The web's map can settle within the call that moves it, before the next render.
  const homeRef = useRef(home);
  /** The place that the map is already showing, so that its own changes do not move it. */
  const shownKey = useRef(whereKey);

  function keepHome(target: Camera): void {
    homeRef.current = target;
    setHome(target);
  }

  function jumpHome(target: Camera): void {
    keepHome(target);
    setCamera(target);
    surfaceRef.current?.moveTo({ camera: target, isAnimated: false });
  }

  function searchFrom({ where, from }: { where: Where; from: Camera }): void {
    shownKey.current = JSON.stringify(getWhere(where));
    keepHome(from);
    useSearchStore.getState().setWhere(where);
  }

  function searchVisible(from: Camera): void {
    searchFrom({
      where: { bbox: getVisibleBbox({ camera: from, size }) },
      from,
    });
  }

  const showNewPlace = useEffectEvent(() =>
    jumpHome(frameWhere({ where: readWhere(), size })),
  );
  useEffect(() => {
    if (whereKey === shownKey.current) return;
    shownKey.current = whereKey;
    showNewPlace();
  }, [whereKey]);

  return {
    surfaceRef,
    camera,
    isFollowing,
    hasStrayed: !isSameCamera(camera, home),
    handleSettle: (settled) => {
      setCamera(settled);
      if (!isVisibleMap(readWhere())) return;
      if (!isSameCamera(settled, homeRef.current)) searchVisible(settled);
    },
    moveTo: (target) =>
      surfaceRef.current?.moveTo({ camera: target, isAnimated: true }),
    showSearchArea: () => jumpHome(frameWhere({ where: readWhere(), size })),
    searchView: (target) => {
      searchVisible(target);
      jumpHome(target);
    },
    searchPolygon: (polygon) =>
      searchFrom({ where: { polygon }, from: camera }),
  };
}
