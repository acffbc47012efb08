import { router, staffProcedure } from '../../core/procedures';

const openFreeMap = 'https://tiles.openfreemap.org/styles';

export const settingsRouter = router({
  /** The server's settings that the app needs. */
  get: staffProcedure.query(({ ctx: { app } }) => {
    const { MAP_STYLE_URL, MAP_STYLE_DARK_URL, QR_PATTERNS } = app.config;
    return {
      mapStyleUrls: {
        light: MAP_STYLE_URL ?? `${openFreeMap}/positron`,
        dark: MAP_STYLE_DARK_URL ?? MAP_STYLE_URL ?? `${openFreeMap}/dark`,
      },
      qrPatterns: QR_PATTERNS,
    };
  }),
});
