import type { BasemapLabel } from '@flatshare/contract';
import type { MapColors } from '../../../styles/map-colors';
import { FONT_FAMILY } from '../../../styles';
import type { Size } from '../camera';

const HALO_PIXELS = 2;
const LONGEST_LINE = 17;
export const SYMBOL_PIXELS = 14;

type TextColor = keyof MapColors & `${string}Text`;

type LabelStyle = {
  color: TextColor;
  size: number;
  weight: 400 | 500;
  /** How many pixels it gains as the map closes in. */
  growth?: number;
  isSpaced?: boolean;
  isItalic?: boolean;
  /** Marks the exact spot, with the name beside it. */
  hasSymbol?: boolean;
};

const SPOT = { size: 11, weight: 500, hasSymbol: true } as const;

const STYLES: Record<BasemapLabel['kind'], LabelStyle> = {
  country: { color: 'quietText', size: 11, weight: 500, isSpaced: true },
  water: { color: 'waterText', size: 12, weight: 400, isItalic: true },
  city: { color: 'cityText', size: 12, weight: 500, growth: 6 },
  town: { color: 'townText', size: 11, weight: 500, growth: 4 },
  neighbourhood: {
    color: 'quietText',
    size: 10,
    weight: 500,
    growth: 2,
    isSpaced: true,
  },
  park: { color: 'parkText', size: 11, weight: 400, isItalic: true },
  postcode: { color: 'postcodeText', size: 11, weight: 400 },
  station: { ...SPOT, color: 'stationText' },
  metro_station: { ...SPOT, color: 'stationText' },
  university: { ...SPOT, color: 'universityText' },
  hospital: { ...SPOT, color: 'hospitalText' },
};

export type LabelText = Size & {
  lines: string[];
  font: string;
  lineHeight: number;
  style: LabelStyle;
};

const ruler = document.createElement('canvas').getContext('2d');

/** A long name breaks once, at the space nearest its middle. */
function breakLines(name: string): string[] {
  if (name.length <= LONGEST_LINE) return [name];
  const middle = name.length / 2;
  const [space] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return space ? [name.slice(0, space), name.slice(space + 1)] : [name];
}

function applyFont({
  context,
  text,
}: {
  context: CanvasRenderingContext2D;
  text: Pick<LabelText, 'font' | 'style'>;
}): void {
  context.font = text.font;
  context.letterSpacing = text.style.isSpaced ? '0.7px' : '0px';
}

export function measureLabel({
  label,
  zoom,
}: {
  label: BasemapLabel;
  zoom: number;
}): LabelText {
  const style = STYLES[label.kind];
  const size =
    style.size + Math.min(style.growth ?? 0, Math.floor(zoom - label.minZoom));
  const font = `${style.isItalic ? 'italic ' : ''}${style.weight} ${size}px ${FONT_FAMILY}`;
  const lines = breakLines(
    style.isSpaced ? label.name.toUpperCase() : label.name,
  );
  if (ruler) applyFont({ context: ruler, text: { font, style } });
  const widths = lines.map((line) => ruler?.measureText(line).width ?? 0);
  const lineHeight = size + 2;
  return {
    lines,
    font,
    style,
    lineHeight,
    width: Math.ceil(Math.max(...widths)) + 2 * HALO_PIXELS,
    height: lines.length * lineHeight + 2 * HALO_PIXELS,
  };
}

function paintCanvas(
  { width, height }: Size,
  paint: (context: CanvasRenderingContext2D) => void,
): HTMLCanvasElement {
  const density = Math.max(2, Math.ceil(window.devicePixelRatio));
  const canvas = document.createElement('canvas');
  canvas.width = width * density;
  canvas.height = height * density;
  canvas.style.cssText = `position:absolute;width:${width}px;height:${height}px`;
  const context = canvas.getContext('2d');
  context?.scale(density, density);
  if (context) paint(context);
  return canvas;
}

export function paintText({
  text,
  colors,
}: {
  text: LabelText;
  colors: MapColors;
}): HTMLCanvasElement {
  return paintCanvas(text, (context) => {
    applyFont({ context, text });
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.lineJoin = 'round';
    context.lineWidth = 1.4 * HALO_PIXELS;
    context.strokeStyle =
      text.style.color === 'waterText' ? colors.water : colors.halo;
    context.fillStyle = colors[text.style.color];
    text.lines.forEach((line, index) => {
      const y = HALO_PIXELS + (index + 0.55) * text.lineHeight;
      context.strokeText(line, text.width / 2, y);
      context.fillText(line, text.width / 2, y);
    });
  });
}

/** SVG paths in a 14 pixel square, cut out of a coloured disc. */
const SYMBOL_PATHS: Partial<Record<BasemapLabel['kind'], string>> = {
  station:
    'M5.3 3.3h3.4q1.3 0 1.3 1.3v3.7q0 1.1-1 1.3l.9 1.2H8.8L8 9.7H6l-.8 1.1H4.1L5 9.6q-1-.2-1-1.3V4.6q0-1.3 1.3-1.3zM5 4.8v2h4v-2z',
  metro_station: 'M7 3.8a3.2 3.2 0 1 0 0 6.4a3.2 3.2 0 1 0 0-6.4z',
  university:
    'M7 3.8l4.4 2.3L7 8.4 2.6 6.1zM4.4 7.8L7 9.2l2.6-1.4v1.5L7 10.7 4.4 9.3z',
  hospital: 'M6 3.7h2V6h2.3v2H8v2.3H6V8H3.7V6H6z',
};

export function paintSymbol({
  kind,
  colors,
}: {
  kind: BasemapLabel['kind'];
  colors: MapColors;
}): HTMLCanvasElement {
  const size = { width: SYMBOL_PIXELS, height: SYMBOL_PIXELS };
  return paintCanvas(size, (context) => {
    const middle = SYMBOL_PIXELS / 2;
    context.arc(
      middle,
      middle,
      kind === 'metro_station' ? 5 : 6.4,
      0,
      2 * Math.PI,
    );
    context.fillStyle = colors[STYLES[kind].color];
    context.strokeStyle = colors.halo;
    context.fill();
    context.stroke();
    context.fillStyle = colors.halo;
    context.fill(new Path2D(SYMBOL_PATHS[kind]), 'evenodd');
  });
}
