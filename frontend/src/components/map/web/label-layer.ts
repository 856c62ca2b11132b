import type { BasemapLabel } from '@flatshare/contract';
import * as L from 'leaflet';
import type { Pixel, Size } from '../camera';
import type { GroundLayer } from './ground-layer';
import type { MarkerBox } from './marker-host';
import {
  type LabelText,
  measureLabel,
  paintSymbol,
  paintText,
  SYMBOL_PIXELS,
} from './paint-label';

const PANE = 'labels';
const BETWEEN_OUTLINES_AND_PINS = '500';
const OFF_SCREEN_SHARE = 0.2;
const LABEL_GAP = 9;
/** A marker's box is its touch target, which is taller than what it draws. */
const MARKER_SLACK = { width: 8, height: 14 };

/** Once the map is this close, a name says nothing: all of the screen is in the place. */
const LAST_ZOOM: Partial<Record<BasemapLabel['kind'], number>> = {
  country: 6.6,
  city: 13.5,
};

/** Centred on x and y. */
type Box = Pixel & Size;

function overlaps(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Where a name may stand, from its point, best first. */
function listOffsets({ width, height, style }: LabelText): Pixel[] {
  const sideways = style.hasSymbol ? (width + SYMBOL_PIXELS) / 2 : width / 2;
  const upright = (height + SYMBOL_PIXELS) / 2;
  if (style.hasSymbol) {
    return [
      { x: sideways, y: 0 },
      { x: -sideways, y: 0 },
      { x: 0, y: upright },
      { x: 0, y: -upright },
    ];
  }
  const clearOfPin = height / 2 + 16;
  return [
    0,
    upright / 2,
    -upright / 2,
    clearOfPin,
    -clearOfPin,
    clearOfPin + 9,
    -clearOfPin - 9,
  ].map((y) => ({ x: 0, y }));
}

/** Names on the map, kept clear of each other and of the pins. */
export class LabelLayer {
  private readonly map: L.Map;
  private readonly markerBoxes = new Set<MarkerBox>();
  private shown = new Map<string, L.Marker>();
  private ground: GroundLayer | undefined;
  private frame = 0;

  constructor(map: L.Map) {
    this.map = map;
    const pane = map.createPane(PANE);
    pane.style.zIndex = BETWEEN_OUTLINES_AND_PINS;
    pane.ariaHidden = 'true';
    map.on('moveend', () => this.layOutSoon());
  }

  showFrom(ground: GroundLayer): void {
    for (const marker of this.shown.values()) marker.remove();
    this.shown.clear();
    this.ground = ground;
    ground.on('tileload', () => this.layOutSoon());
  }

  avoid(box: MarkerBox): () => void {
    this.markerBoxes.add(box);
    this.layOutSoon();
    return () => {
      this.markerBoxes.delete(box);
      this.layOutSoon();
    };
  }

  stop(): void {
    this.ground = undefined;
  }

  private layOutSoon(): void {
    cancelAnimationFrame(this.frame);
    this.frame = requestAnimationFrame(() => this.layOut());
  }

  private layOut(): void {
    const { map, ground } = this;
    if (!ground) return;
    const zoom = map.getZoom();
    const pins = [...this.markerBoxes].map((box) => ({
      ...map.project(box),
      width: box.width - MARKER_SLACK.width,
      height: box.height - MARKER_SLACK.height,
    }));
    const taken: Box[] = [];
    const shown = new Map<string, L.Marker>();

    function isFree(box: Box): boolean {
      return ![pins, taken].some((boxes) =>
        boxes.some((other) => overlaps(box, other)),
      );
    }

    for (const label of this.listCandidates(ground)) {
      const { x, y } = map.project(label);
      const text = measureLabel({ label, zoom });
      const symbol = { x, y, width: SYMBOL_PIXELS, height: SYMBOL_PIXELS };
      if (text.style.hasSymbol && !isFree(symbol)) continue;
      const { width, height } = text;
      const offset = listOffsets(text).find((candidate) =>
        isFree({ x: x + candidate.x, y: y + candidate.y, width, height }),
      );
      if (!offset) continue;
      if (text.style.hasSymbol) taken.push(symbol);
      taken.push({
        x: x + offset.x,
        y: y + offset.y,
        width: width + 2 * LABEL_GAP,
        height: height + 2 * LABEL_GAP,
      });

      const key = [label.name, label.lat, text.font, offset.x, offset.y].join();
      shown.set(
        key,
        this.shown.get(key) ?? this.addLabel({ label, text, offset, ground }),
      );
    }

    for (const [key, marker] of this.shown) {
      if (!shown.has(key)) marker.remove();
    }
    this.shown = shown;
  }

  /** Tiles from the zoom before linger, so one label can come twice. */
  private listCandidates(ground: GroundLayer): BasemapLabel[] {
    const zoom = this.map.getZoom();
    const bounds = this.map.getBounds().pad(OFF_SCREEN_SHARE);
    const inView = ground
      .getLabels()
      .filter(
        (label) =>
          label.minZoom <= zoom &&
          zoom < (LAST_ZOOM[label.kind] ?? Infinity) &&
          bounds.contains(label),
      );
    const unique = new Map(
      inView.map((label) => [label.name + label.lat, label]),
    );
    return [...unique.values()].sort(
      (a, b) => a.minZoom - b.minZoom || a.lat - b.lat,
    );
  }

  private addLabel({
    label,
    text,
    offset,
    ground: { colors },
  }: {
    label: BasemapLabel;
    text: LabelText;
    offset: Pixel;
    ground: GroundLayer;
  }): L.Marker {
    const holder = document.createElement('div');
    holder.dataset.label = label.name;
    const name = paintText({ text, colors });
    name.style.left = `${Math.round(offset.x - text.width / 2)}px`;
    name.style.top = `${Math.round(offset.y - text.height / 2)}px`;
    holder.append(name);
    if (text.style.hasSymbol) {
      const symbol = paintSymbol({ kind: label.kind, colors });
      symbol.style.left = symbol.style.top = `${-SYMBOL_PIXELS / 2}px`;
      holder.append(symbol);
    }
    return L.marker(label, {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      pane: PANE,
      interactive: false,
      keyboard: false,
    }).addTo(this.map);
  }
}
