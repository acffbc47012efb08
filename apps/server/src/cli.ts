import { Command } from 'commander';
import { exitWithAdvice } from './core/advice';

const fleet = new Command('fleet').description('Set up and maintain the fleet server.');

await fleet.parseAsync().catch(exitWithAdvice);
