import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../styles/map-colors';

/** Shops and road shields compete with the price pins. Parks, stations and hospitals stay. */
const QUIET: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.attraction', stylers: [{ visibility: 'off' }] },
  {
    featureType: 'road',
    elementType: 'labels.icon',
    stylers: [{ visibility: 'off' }],
  },
];

export function getGoogleStyle({
  colors,
  isDark,
}: {
  colors: MapColors;
  isDark: boolean;
}): MapStyleElement[] {
  if (!isDark) return QUIET;
  const paints = [
    ['all', 'geometry', colors.builtUp[1]],
    ['all', 'labels.text.fill', colors.quietText],
    ['all', 'labels.text.stroke', colors.districtCasing],
    ['administrative', 'geometry', colors.railway],
    ['administrative.locality', 'labels.text.fill', colors.cityText],
    ['landscape.natural', 'geometry', colors.land],
    ['poi.park', 'geometry', colors.land],
    ['poi.park', 'labels.text.fill', colors.parkText],
    ['road', 'geometry.fill', colors.sectorLine],
    ['road', 'geometry.stroke', colors.districtCasing],
    ['road.highway', 'geometry.fill', colors.districtLine],
    ['transit.line', 'geometry', colors.railway],
    ['transit.station', 'labels.text.fill', colors.stationText],
    ['water', 'geometry', colors.water],
    ['water', 'labels.text.fill', colors.waterText],
  ];
  return [
    ...paints.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    ...QUIET,
  ];
}
