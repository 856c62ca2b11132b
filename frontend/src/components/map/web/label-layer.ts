import type { BasemapLabel } from '@flatshare/contract';
import * as L from 'leaflet';
import type { Pixel } from '../camera';
import type { GroundLayer } from './ground-layer';
import { LabelPlacer } from './label-placer';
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

/** A marker's box is its touch target, which is taller than what it draws. */
const MARKER_SLACK = { width: 8, height: 14 };

/** Once the map is this close, a name says nothing: all of the screen is in the place. */
const LAST_ZOOM: Partial<Record<BasemapLabel['kind'], number>> = {
  country: 6.6,
  city: 13.5,
};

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
    const shown = new Map<string, L.Marker>();
    const placer = new LabelPlacer(pins);

    for (const label of this.listCandidates(ground)) {
      const text = measureLabel({ label, zoom });
      const placement = placer.place({ at: map.project(label), text });
      if (!placement) continue;
      const { offset } = placement;
      const key = [
        label.name,
        label.lat,
        text.font,
        offset?.x,
        offset?.y,
      ].join();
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
    offset: Pixel | undefined;
    ground: GroundLayer;
  }): L.Marker {
    const holder = document.createElement('div');
    holder.dataset.label = label.name;
    if (offset) {
      const name = paintText({ text, colors });
      name.style.left = `${Math.round(offset.x - text.width / 2)}px`;
      name.style.top = `${Math.round(offset.y - text.height / 2)}px`;
      holder.append(name);
    }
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
