import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { fakeMap } from '../../testing/fake-maps';
import { renderWithApp } from '../../testing/render-with-app';
import { MapSurface } from './map-surface';
import type { MapHandle } from './surface-props';

jest.mock('react-native-maps', () => require('../../testing/fake-maps'));

it('stays where it was panned to when Android reports it ready again', async () => {
  const ref = createRef<MapHandle>();
  await renderWithApp(
    <MapSurface
      ref={ref}
      initialCamera={{ center: { lat: 51.5, lng: -0.1 }, zoom: 12 }}
      size={{ width: 390, height: 600 }}
      outlines={[]}
      onSettle={jest.fn()}
    />,
  );
  const camera = { center: { lat: 53.8, lng: -1.55 }, zoom: 13 };
  await act(() => ref.current?.moveTo({ camera, isAnimated: false }));
  await act(() => fakeMap.moveTo({ ...fakeMap.region, longitude: -1.4 }));

  await fireEvent(screen.getByTestId('map-surface'), 'mapReady');
  expect(fakeMap.region.longitude).toBeCloseTo(-1.4, 3);
});
