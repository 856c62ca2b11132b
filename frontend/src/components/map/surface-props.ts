import type { Point } from '@flatshare/contract';
import type { ReactNode, Ref } from 'react';
import type { Camera, Size } from './camera';

export type MapHandle = {
  moveTo: (move: { camera: Camera; isAnimated: boolean }) => void;
};

/** All that differs between the phone's map and the web's. */
export type MapSurfaceProps = {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  size: Size;
  /** A picture, which lets touches through to whatever scrolls behind it. */
  isStatic?: boolean;
  outlines: Point[][];
  onSettle?: (camera: Camera) => void;
  onPress?: () => void;
  /** `MapMarker`s. */
  children?: ReactNode;
};

export type MapMarkerProps = Point &
  Size & {
    label: string;
    /** Changes whenever the child looks different. */
    look: string;
    zIndex: number;
    isSelected?: boolean;
    onPress?: () => void;
    /** Centred on the point. */
    children: ReactNode;
  };
