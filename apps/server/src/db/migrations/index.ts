import { organisation } from './01-organisation';
import { auth } from './02-auth';
import { vehicles } from './03-vehicles';
import { telemetry } from './04-telemetry';
import { reports } from './05-reports';
import { work } from './06-work';
import { actions } from './07-actions';
import { commands } from './08-commands';
import { routes } from './09-routes';
import { duty } from './10-duty';
import { fieldWork } from './11-field-work';
import { shift } from './12-shift';
import { commandTries } from './13-command-tries';
import { taskPlaces } from './14-task-places';
import { largeFleets } from './15-large-fleets';
import { missingAndReceipts } from './16-missing-and-receipts';

/** Run in order of name. A released migration is never edited: add a new one. */
export const migrations = {
  '01-organisation': organisation,
  '02-auth': auth,
  '03-vehicles': vehicles,
  '04-telemetry': telemetry,
  '05-reports': reports,
  '06-work': work,
  '07-actions': actions,
  '08-commands': commands,
  '09-routes': routes,
  '10-duty': duty,
  '11-field-work': fieldWork,
  '12-shift': shift,
  '13-command-tries': commandTries,
  '14-task-places': taskPlaces,
  '15-large-fleets': largeFleets,
  '16-missing-and-receipts': missingAndReceipts,
};
