export const mapFontName = 'Archivo Bold';

/** The `text-font` of the app's own layers. It is bundled, so it needs no base map and no network. */
export const mapFont: ['literal', string[]] = ['literal', [mapFontName]];
