import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  panel: 8,
  segment: 10,
  button: 12,
  card: 13,
  sheet: 24,
  pill: 999,
};

export const TOUCH_TARGET = 44;

/** The widest that the app grows, on a tablet or a desktop browser. */
export const COLUMN_WIDTH = 560;

export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
