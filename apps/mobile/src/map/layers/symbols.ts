import { mapFont } from '../map-font';

/** Grouping has kept these apart already. The base map's labels make way for them. */
export const alwaysShownIcon = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };
export const alwaysShownText = { 'text-font': mapFont, 'text-allow-overlap': true };
