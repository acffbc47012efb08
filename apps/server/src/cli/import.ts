import { Command } from 'commander';
import { importAddressesCommand, importAreaCommand } from './import-places';

/** Each kind of file has a command of its own, in `import-<kind>.ts`. */
export const importCommand = new Command('import')
  .description('Load a file.')
  .addCommand(importAddressesCommand)
  .addCommand(importAreaCommand);
