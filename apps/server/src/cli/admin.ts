import { email, name } from '@fleet/domain/fields';
import { refusalOfInput } from '@fleet/domain/invalid-input';
import { Command, InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';
import { makeAdmin } from '../features/staff/make-admin';
import { withDatabase } from './with-database';

const parsedBy = (schema: ZodType<string>) => (argument: string) => {
  const parsed = schema.safeParse(argument);
  if (!parsed.success) throw new InvalidArgumentError(refusalOfInput(parsed.error).message);
  return parsed.data;
};

export const adminCommand = new Command('admin').description('Manage administrators.');

adminCommand
  .command('add')
  .description('Make an administrator. Someone already on the staff is promoted and reactivated.')
  .argument('<email>', 'their work e-mail address', parsedBy(email))
  .requiredOption('--name <name>', 'their name, as colleagues see it', parsedBy(name))
  .action(async (address: string, options: { name: string }) => {
    const person = { email: address, displayName: options.name };
    await withDatabase((db) => makeAdmin(db, { staffId: null, at: new Date() }, person));
    console.log(
      `${address} is an administrator. Next: open the app and choose "Set up a passkey".`,
    );
  });
