import type { Feature } from 'geojson';
import type { Format } from '../../i18n/format';
import { mapFont } from '../map-font';

/** A pin or a cluster. Its text stands apart, so that a new figure does not redraw its shapes. */
export interface Mark {
  shapes: Feature[];
  text: Feature;
}

export interface MarkSetting {
  format: Format;
  nowMs: number;
  zoom: number;
}

/** Grouping has kept these apart already. The base map's labels make way for them. */
export const alwaysShownIcon = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };
export const alwaysShownText = { 'text-font': mapFont, 'text-allow-overlap': true };
