import { photoId } from '@fleet/domain/photo';
import { refuse } from '@fleet/domain/refusal';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import type { App } from '../../app';
import { bearerToken } from '../../core/http';
import { unlessRefused } from '../../core/refused';
import { authenticate } from '../../core/sessions';
import { findPhoto } from './service';

const thumbnailSidePx = 320;

const renditions: Record<string, (jpeg: Buffer) => Buffer | Promise<Buffer>> = {
  '/photos/:id': (jpeg) => jpeg,
  '/photos/:id/thumbnail': (jpeg) =>
    sharp(jpeg).resize(thumbnailSidePx, thumbnailSidePx).toBuffer(),
};

export function photoRoutes(http: FastifyInstance, app: App): void {
  for (const [path, render] of Object.entries(renditions)) {
    http.get<{ Params: { id: string } }>(path, async (request, reply) => {
      const actor = unlessRefused(await authenticate(app, bearerToken(request)));
      const id = unlessRefused(photoId.safeParse(request.params.id).data ?? refuse('notFound'));
      const { storageId } = unlessRefused(await findPhoto(actor, app, { id }));

      // A photo never changes, but access does: a browser may keep its copy and must ask each time.
      const headers = { etag: `"${id}"`, 'cache-control': 'private, no-cache' };
      if (request.headers['if-none-match'] === headers.etag) {
        return reply.code(304).headers(headers).send();
      }
      const jpeg = await render(await app.photoStore.get(storageId));
      return reply.headers(headers).type('image/jpeg').send(jpeg);
    });
  }
}
