/** Each command loads its own code when it runs, because loading is most of a short one's time. */
import { Command } from 'commander';
import { adminCommand } from './cli/admin';
import { importCommand } from './cli/import';
import { exitWithAdvice } from './core/advice';

const fleet = new Command('fleet').description('Set up and maintain the fleet server.');
fleet.addCommand(adminCommand);
fleet.addCommand(importCommand);

await fleet.parseAsync().catch(exitWithAdvice);
