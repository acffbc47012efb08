import { statSync } from 'node:fs';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';

export const parsedBy = (schema: ZodType<string>) => (argument: string) => {
  const parsed = schema.safeParse(argument);
  if (!parsed.success) throw new InvalidArgumentError(refusalOfInput(parsed.error).message);
  return parsed.data;
};

export function existingFile(path: string): string {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) return path;
  throw new InvalidArgumentError('There is no such file.');
}
