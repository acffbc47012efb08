import { isRefusalCode, Refusal, refuse, type RefusalValues } from '@fleet/domain/refusal';
import type { AppRouter } from '@fleet/server/router';
import { isTRPCClientError } from '@trpc/client';

export interface ErrorBody {
  message: string;
  refusal?: { code: string; values: RefusalValues };
}

/** A route outside tRPC answered with an error. */
export class HttpError extends Error {
  constructor(readonly data: ErrorBody) {
    super(data.message);
  }
}

/** Our server's own "no". Anything else, such as a hotspot's page or a 5xx, may pass with time. */
export function refusalOf(error: unknown): Refusal | undefined {
  if (!(error instanceof HttpError || isTRPCClientError<AppRouter>(error))) return undefined;
  if (!error.data?.refusal) return undefined;
  const { code, values } = error.data.refusal;
  // A newer server may know codes that this app does not.
  return isRefusalCode(code) ? new Refusal(code, values) : refuse('other', { text: error.message });
}

export function endsSession({ code }: Refusal): boolean {
  return code === 'signedOut' || code === 'accessRestricted';
}
