import { Readable } from 'node:stream';
import { exportFormat, exportKinds } from '@fleet/domain/files';
import type { FastifyInstance } from 'fastify';
import type { App } from '../../app';
import { callerOf } from '../../core/http';
import { exportFile } from './service';

export function exportRoutes(http: FastifyInstance, app: App): void {
  for (const kind of exportKinds) {
    const { extension, mimeType } = exportFormat(kind);
    http.get(`/exports/${kind}`, async (request, reply) => {
      const actor = await callerOf(app, request);
      const text = await exportFile(actor, app, kind);
      return reply
        .type(`${mimeType}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${kind}.${extension}"`)
        .header('cache-control', 'no-store')
        .send(Readable.from(text, { objectMode: false }));
    });
  }
}
