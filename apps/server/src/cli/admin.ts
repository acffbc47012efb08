import { email, name } from '@fleet/domain/fields';
import { Command } from 'commander';
import { parsedBy } from './arguments';
import { withDatabase } from './with-database';

export const adminCommand = new Command('admin').description('Manage administrators.');

adminCommand
  .command('add')
  .description('Make an administrator. Someone already on the staff is promoted and reactivated.')
  .argument('<email>', 'their work e-mail address', parsedBy(email))
  .requiredOption('--name <name>', 'their name, as colleagues see it', parsedBy(name))
  .action(async (address: string, options: { name: string }) => {
    const { makeAdmin } = await import('../features/staff/make-admin');
    const person = { email: address, displayName: options.name };
    await withDatabase((db) => makeAdmin(db, { staffId: null, at: new Date() }, person));
    console.log(
      `${address} is an administrator. Next: open the app and choose "Set up a passkey".`,
    );
  });
