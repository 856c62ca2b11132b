import type { Criteria, Point, RentPeriod, Sort } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session';

type SearchView = 'list' | 'map';
export type MyPlace = Point & { label: string };
export type Where = Pick<Criteria, 'areas' | 'bbox' | 'polygon'>;

export type NewSearch = {
  criteria: Criteria;
  sort?: Sort;
  view?: SearchView;
  /** Ads published after this are marked as new. */
  newSince?: string;
};

type SearchState = {
  criteria: Criteria;
  sort: Sort;
  view: SearchView;
  newSince: string | undefined;
  myPlace: MyPlace | null;
  /** How the seeker types and reads rent limits. The criteria always hold monthly pence. */
  rentPeriod: RentPeriod;
  startSearch: (search: NewSearch) => void;
  setCriteria: (criteria: Criteria) => void;
  patchCriteria: (patch: Criteria) => void;
  setWhere: (where: Where) => void;
  setSort: (sort: Sort) => void;
  setView: (view: SearchView) => void;
  setMyPlace: (myPlace: MyPlace | null) => void;
  setRentPeriod: (rentPeriod: RentPeriod) => void;
};

/** Drops whatever filters nothing, so that equal searches compare equal. */
export function tidyCriteria(criteria: Criteria): Criteria {
  return Object.fromEntries(
    Object.entries(criteria).filter(([, value]) =>
      Array.isArray(value)
        ? value.length > 0
        : value !== undefined && value !== false && value !== '',
    ),
  );
}

export function getWhere({ areas, bbox, polygon }: Criteria): Where {
  return tidyCriteria({ areas, bbox, polygon });
}

function getUsableSort(sort: Sort, myPlace: MyPlace | null): Sort {
  return sort === 'distance' && !myPlace ? 'newest' : sort;
}

export const useSearchStore = create<SearchState>()(
  persist(
    (set, get) => ({
      criteria: {},
      sort: 'newest',
      view: 'list',
      newSince: undefined,
      myPlace: null,
      rentPeriod: 'month',
      startSearch: ({ criteria, sort = 'newest', view = 'list', newSince }) =>
        set({
          criteria: tidyCriteria(criteria),
          sort: getUsableSort(sort, get().myPlace),
          view,
          newSince,
        }),
      setCriteria: (criteria) => set({ criteria: tidyCriteria(criteria) }),
      patchCriteria: (patch) =>
        get().setCriteria({ ...get().criteria, ...patch }),
      setWhere: ({ areas, bbox, polygon }) =>
        get().patchCriteria({ areas, bbox, polygon }),
      setSort: (sort) => set({ sort: getUsableSort(sort, get().myPlace) }),
      setView: (view) => set({ view }),
      setMyPlace: (myPlace) =>
        set({ myPlace, sort: getUsableSort(get().sort, myPlace) }),
      setRentPeriod: (rentPeriod) => set({ rentPeriod }),
    }),
    {
      name: 'search',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ myPlace, rentPeriod }) => ({ myPlace, rentPeriod }),
    },
  ),
);

onSignOut(() => useSearchStore.setState(useSearchStore.getInitialState()));
