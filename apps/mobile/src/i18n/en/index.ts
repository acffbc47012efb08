import { auth } from './auth';
import { batches } from './batches';
import { common } from './common';
import { duty } from './duty';
import { history } from './history';
import { inbox } from './inbox';
import { map } from './map';
import { profile } from './profile';
import { queue } from './queue';
import { refusals } from './refusals';
import { reports } from './reports';
import { route } from './route';
import { scan } from './scan';
import { stats } from './stats';
import { tasks } from './tasks';
import { vehicle } from './vehicle';

export const en = {
  auth,
  batches,
  common,
  duty,
  history,
  inbox,
  map,
  profile,
  queue,
  refusals,
  reports,
  route,
  scan,
  stats,
  tasks,
  vehicle,
} as const;
