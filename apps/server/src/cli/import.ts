import { Command } from 'commander';
import { importStaffCommand, importVehiclesCommand, importZonesCommand } from './import-files';
import { importAddressesCommand, importAreaCommand } from './import-places';

export const importCommand = new Command('import')
  .description('Load a file.')
  .addCommand(importZonesCommand)
  .addCommand(importVehiclesCommand)
  .addCommand(importStaffCommand)
  .addCommand(importAddressesCommand)
  .addCommand(importAreaCommand);
