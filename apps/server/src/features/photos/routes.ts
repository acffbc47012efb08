import { maxPhotoBytes, photoId } from '@fleet/domain/photo';
import { refuse } from '@fleet/domain/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import sharp from 'sharp';
import type { App } from '../../app';
import { callerOf, readBodiesAsBytes } from '../../core/http';
import { unlessRefused } from '../../core/refused';
import { tooLarge } from './clean-photo';
import { findPhoto, uploadPhoto } from './service';

type PhotoRequest = FastifyRequest<{ Params: { id: string }; Body: Buffer | undefined }>;

const thumbnailSidePx = 320;

const renditions: Record<string, (jpeg: Buffer) => Buffer | Promise<Buffer>> = {
  '/photos/:id': (jpeg) => jpeg,
  '/photos/:id/thumbnail': (jpeg) =>
    sharp(jpeg).resize(thumbnailSidePx, thumbnailSidePx).toBuffer(),
};

/** Register it in a scope of its own: it reads every body as bytes. */
export function photoRoutes(http: FastifyInstance, app: App): void {
  readBodiesAsBytes(http, tooLarge);

  const readCall = async (request: PhotoRequest) => ({
    actor: await callerOf(app, request),
    id: unlessRefused(photoId.safeParse(request.params.id).data ?? refuse('notFound')),
  });

  http.put('/photos/:id', { bodyLimit: maxPhotoBytes }, async (request: PhotoRequest) => {
    const { actor, id } = await readCall(request);
    const upload = request.body ?? Buffer.alloc(0);
    return unlessRefused(await uploadPhoto(actor, app, { id, upload }));
  });

  for (const [path, render] of Object.entries(renditions)) {
    http.get(path, async (request: PhotoRequest, reply) => {
      const { actor, id } = await readCall(request);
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
