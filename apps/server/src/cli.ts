import { Command } from 'commander';
import { importCommand } from './cli/import';
import { exitWithAdvice } from './core/advice';

const fleet = new Command('fleet').description('Set up and maintain the fleet server.');
fleet.addCommand(importCommand);

await fleet.parseAsync().catch(exitWithAdvice);
