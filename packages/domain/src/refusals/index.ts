import { auth } from './auth';
import { commands } from './commands';
import { common } from './common';
import { custody } from './custody';
import { duty } from './duty';
import { files } from './files';
import { geometry } from './geometry';
import { organisation } from './organisation';
import { reports } from './reports';
import { routes } from './routes';
import { shift } from './shift';
import { vehicles } from './vehicles';
import { work } from './work';
import { zones } from './zones';

/** Every refusal's English wording, by code. {{name}} is filled from the refusal's values. */
export const refusalMessages = {
  ...common,
  ...auth,
  ...organisation,
  ...zones,
  ...geometry,
  ...vehicles,
  ...reports,
  ...commands,
  ...work,
  ...routes,
  ...files,
  ...duty,
  ...custody,
  ...shift,
} as const;
