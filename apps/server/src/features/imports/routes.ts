import {
  importKinds,
  importOptionsSchema,
  importTooLarge,
  maxImportBytes,
  mayImport,
  roleToImport,
} from '@fleet/domain/files';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../app';
import { Places } from '../../core/allowances';
import { callerOf, readBodiesAsBytes } from '../../core/http';
import { Refused, unlessRefused } from '../../core/refused';
import { readJson } from './readers/json-file';
import { importUpload } from './service';

interface Upload {
  Querystring: Record<string, string | string[]>;
  Body: Buffer | undefined;
}

/** Each holds its whole file, read, in memory. */
export const maxImportsAtOnce = 4;

/** Register it in a scope of its own: it reads every body as bytes. */
export function importRoutes(http: FastifyInstance, app: App): void {
  readBodiesAsBytes(http, importTooLarge);
  const running = new Places(maxImportsAtOnce);

  for (const kind of importKinds) {
    const admit = async (request: FastifyRequest) => {
      const actor = await callerOf(app, request);
      return unlessRefused(mayImport(actor, kind) ? actor : refuse(`${roleToImport[kind]}sOnly`));
    };
    // Once so that a stranger's file is not even read, and again because an upload can take minutes.
    const options = { bodyLimit: maxImportBytes, onRequest: admit };
    http.post<Upload>(`/imports/${kind}`, options, async (request) => {
      const bytes = request.body ?? Buffer.alloc(0);
      const upload = { ...unlessRefused(optionsIn(request.query)), kind, bytes };
      const actor = await admit(request);
      const done = new AbortController();
      if (running.take('any', done.signal)) throw new Refused(refuse('tooManyRequests'));
      return unlessRefused(await importUpload(actor, app, upload).finally(() => done.abort()));
    });
  }
}

/** Anything unknown is refused: a mistyped dry run must not import. */
const query = z.strictObject({ options: importOptionsSchema });

function optionsIn({ options = '{}', ...others }: Upload['Querystring']) {
  const sent = readJson(String(options));
  if (isRefusal(sent)) return sent;
  const parsed = query.safeParse({ ...others, options: sent.json });
  return parsed.success ? parsed.data.options : refusalOfInput(parsed.error);
}
