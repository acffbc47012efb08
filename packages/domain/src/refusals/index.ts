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
import { work } from './work';

/** Every refusal's English wording, by code. {{name}} is filled from the refusal's values. */
export const refusalMessages = {
  ...common,
  ...auth,
  ...organisation,
  ...geometry,
  ...reports,
  ...commands,
  ...work,
  ...routes,
  ...files,
  ...duty,
  ...custody,
  ...shift,
} as const;
