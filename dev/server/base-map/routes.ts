import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import type { Town } from '../town/generate';
import { palettes } from './palettes';
import { baseMapStyle, fontFiles } from './style';
import { tileCutter } from './tiles';

const mapPath = '/dev/map';

export const baseMapSettings = {
  MAP_STYLE_URL: `${mapPath}/light.json`,
  MAP_STYLE_DARK_URL: `${mapPath}/dark.json`,
};

/** Serves the town's styles, tiles and fonts, so that the map needs no internet. */
export function baseMapRoutes(http: FastifyInstance, town: Town): void {
  for (const [scheme, palette] of Object.entries(palettes)) {
    // A style's addresses must be absolute, and a phone knows this server by another name.
    http.get(`${mapPath}/${scheme}.json`, ({ protocol, host }) =>
      baseMapStyle(palette, `${protocol}://${host}${mapPath}`),
    );
  }

  for (const file of Object.values(fontFiles)) {
    const font = `@expo-google-fonts/archivo/${file}/Archivo_${file}.ttf`;
    const path = createRequire(import.meta.url).resolve(font);
    http.get(`${mapPath}/fonts/${file}.ttf`, (_, reply) =>
      reply.type('font/ttf').send(createReadStream(path)),
    );
  }

  let cutTile: ReturnType<typeof tileCutter> | undefined;
  http.get<{ Params: Record<'z' | 'x' | 'y', string> }>(
    `${mapPath}/tiles/:z(^\\d+$)/:x(^\\d+$)/:y(^\\d+$)`,
    ({ params: { z, x, y } }, reply) => {
      cutTile ??= tileCutter(town);
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('cache-control', 'max-age=600')
        .send(cutTile(Number(z), Number(x), Number(y)));
    },
  );
}
