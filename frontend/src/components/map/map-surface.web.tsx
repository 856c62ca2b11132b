import { lazy, type ReactElement, Suspense } from 'react';
import type { MapSurfaceProps } from './surface-props';

const LeafletSurface = lazy(async () => ({
  default: (await import('./web/leaflet-surface')).LeafletSurface,
}));

export function MapSurface(props: MapSurfaceProps): ReactElement {
  return (
    <Suspense>
      <LeafletSurface {...props} />
    </Suspense>
  );
}
