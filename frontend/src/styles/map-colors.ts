import { useAppTheme } from './theme';

const LIGHT = {
  pin: '#FFFFFF',
  pinBorder: '#B4BAC2',
  onPin: '#1B1F24',
  seenPin: '#E2E5E9',
  onSeenPin: '#565D66',
  areaLine: '#2962FF',
  areaFill: 'rgba(68, 138, 255, 0.06)',
  circleFill: 'rgba(68, 138, 255, 0.18)',
  locationHalo: 'rgba(68, 138, 255, 0.25)',

  water: '#A9D3F0',
  land: '#DCEBD3',
  /** From scattered houses to city centres. */
  builtUp: ['#EAF0E2', '#F3F1EC', '#ECE9E3', '#F2E6D5'],
  sectorLine: '#FFFFFF',
  districtLine: '#FFFFFF',
  districtCasing: '#D8D4CC',
  railway: '#A3A9B1',
  halo: 'rgba(255, 255, 255, 0.9)',
  cityText: '#24292F',
  townText: '#444B53',
  quietText: '#62686F',
  postcodeText: '#7A6C58',
  waterText: '#2C6591',
  parkText: '#3A7040',
  stationText: '#2F5597',
  universityText: '#6D5A2B',
  hospitalText: '#B23B3B',
};

export type MapColors = typeof LIGHT;

const DARK: MapColors = {
  pin: '#3B3F45',
  pinBorder: '#7D848D',
  onPin: '#FFFFFF',
  seenPin: '#1E2023',
  onSeenPin: '#9BA1A9',
  areaLine: '#448AFF',
  areaFill: 'rgba(68, 138, 255, 0.06)',
  circleFill: 'rgba(68, 138, 255, 0.22)',
  locationHalo: 'rgba(68, 138, 255, 0.3)',

  water: '#0F2438',
  land: '#1D2823',
  builtUp: ['#212927', '#26292D', '#2B2E33', '#35343A'],
  sectorLine: '#3B3F46',
  districtLine: '#484D55',
  districtCasing: '#202226',
  railway: '#6B727C',
  halo: 'rgba(24, 26, 29, 0.9)',
  cityText: '#F1F3F5',
  townText: '#CDD1D6',
  quietText: '#A2A8B0',
  postcodeText: '#A89C88',
  waterText: '#6FA3CE',
  parkText: '#7FB78A',
  stationText: '#94B6F2',
  universityText: '#D2BC86',
  hospitalText: '#F09A94',
};

export function useMapColors(): MapColors {
  return useAppTheme().dark ? DARK : LIGHT;
}
