import { refusalOfInput } from '@fleet/domain/invalid-input';
import { isRefusal, type Refusal, type RefusalCode } from '@fleet/domain/refusal';
import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server';
import { ZodError } from 'zod';

const errorCodes: Partial<Record<RefusalCode, TRPC_ERROR_CODE_KEY>> = {
  signedOut: 'UNAUTHORIZED',
  accessRestricted: 'UNAUTHORIZED',
  leadsOnly: 'FORBIDDEN',
  adminsOnly: 'FORBIDDEN',
  notFound: 'NOT_FOUND',
  tooManyRequests: 'TOO_MANY_REQUESTS',
  tooManyOpen: 'TOO_MANY_REQUESTS',
  tooLarge: 'PAYLOAD_TOO_LARGE',
};

/** A refusal on its way out through the transport, which only carries errors. */
export class Refused extends TRPCError {
  constructor(readonly refusal: Refusal) {
    super({ code: errorCodes[refusal.code] ?? 'BAD_REQUEST', message: refusal.message });
  }
}

export function unlessRefused<T>(outcome: T): Exclude<T, Refusal> {
  if (isRefusal(outcome)) throw new Refused(outcome);
  return outcome as Exclude<T, Refusal>;
}

export function refusedInput(error: TRPCError): Refused | undefined {
  const isBadInput = error.code === 'BAD_REQUEST' && error.cause instanceof ZodError;
  return isBadInput ? new Refused(refusalOfInput(error.cause)) : undefined;
}
