import type { ZodError } from 'zod';
import { isRefusalCode, Refusal, refuse } from './refusal';

/** A schema gives a refusal code as its error text wherever a person can cause the error. */
export function refusalOfInput({ issues: [issue] }: Pick<ZodError, 'issues'>): Refusal {
  if (issue && isRefusalCode(issue.message)) {
    const limit = issue.code === 'too_big' ? { limit: Number(issue.maximum) } : undefined;
    return new Refusal(issue.message, limit);
  }
  return refuse('invalidInput', {
    field: issue?.path.join('.') || 'input',
    reason: issue?.message ?? '',
  });
}
