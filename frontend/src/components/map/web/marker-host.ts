import type { Point } from '@flatshare/contract';
import { createContext } from 'react';
import type { Size } from '../camera';

export type MarkerBox = Point & Size;

/** Puts an element on the map, and returns the way to take it off. */
export type AddMarker = (
  marker: MarkerBox & { element: HTMLElement; zIndex: number },
) => () => void;

/** Lets markers reach the map without importing Leaflet, which loads later. */
export const MarkerHost = createContext<AddMarker | undefined>(undefined);
