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

/** Text in a bar has nowhere to wrap to, so it follows the phone's text size only this far. */
export const MAX_BAR_FONT_SCALE = 1.2;

const ROOMY_WIDTH = 350;
const COLUMNS_WIDTH = 290;

/** The column's width as text sees it: large text leaves as little room as a narrow phone. */
function useTextWidth(): number {
  return useColumnWidth() / useWindowDimensions().fontScale;
}

/** Whether ornaments should make way for words. */
export function useIsCramped(): boolean {
  return useTextWidth() < ROOMY_WIDTH;
}

/** Whether columns of text should go one under another. */
export function useIsStacked(): boolean {
  return useTextWidth() < COLUMNS_WIDTH;
}
