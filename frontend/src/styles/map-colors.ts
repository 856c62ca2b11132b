import { useAppTheme } from './theme';

const LIGHT = {
  pin: '#FFFFFF',
  pinBorder: '#B4BAC2',
  onPin: '#1B1F24',
  seenPin: '#E2E5E9',
  onSeenPin: '#565D66',
  areaLine: '#448AFF',
  circleFill: 'rgba(68, 138, 255, 0.18)',
  locationHalo: 'rgba(68, 138, 255, 0.25)',

  water: '#A9D3F0',
  land: '#D3E7C9',
  /** From scattered houses to city centres. */
  builtUp: ['#E4EDD9', '#F1EFE8', '#ECE9E1', '#E7E3DA', '#EAE2D4', '#F0E3CC'],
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
  pin: '#F1F3F5',
  pinBorder: '#16181B',
  onPin: '#1B1F24',
  seenPin: '#4A4F57',
  onSeenPin: '#D5D9DE',
  areaLine: '#448AFF',
  circleFill: 'rgba(68, 138, 255, 0.22)',
  locationHalo: 'rgba(68, 138, 255, 0.3)',

  water: '#173D60',
  land: '#1C2B25',
  builtUp: ['#242F2D', '#30343B', '#353A41', '#3A3F47', '#40434B', '#48474D'],
  sectorLine: '#4F555F',
  districtLine: '#5A616B',
  districtCasing: '#272A2F',
  railway: '#828A95',
  halo: 'rgba(33, 36, 40, 0.9)',
  cityText: '#F1F3F5',
  townText: '#CDD1D6',
  quietText: '#B0B6BE',
  postcodeText: '#BBAF9A',
  waterText: '#82B2DA',
  parkText: '#7FB78A',
  stationText: '#94B6F2',
  universityText: '#D2BC86',
  hospitalText: '#F09A94',
};

export function useMapColors(): MapColors {
  return useAppTheme().dark ? DARK : LIGHT;
}
