import type { Translation } from '../translation';
import { admin } from './admin';
import { auth } from './auth';
import { batches } from './batches';
import { common } from './common';
import { duty } from './duty';
import { files } from './files';
import { followUp } from './follow-up';
import { history } from './history';
import { inbox } from './inbox';
import { map } from './map';
import { profile } from './profile';
import { queue } from './queue';
import { refusals } from './refusals';
import { registry } from './registry';
import { reports } from './reports';
import { route } from './route';
import { rules } from './rules';
import { scan } from './scan';
import { shift } from './shift';
import { staff } from './staff';
import { stats } from './stats';
import { tasks } from './tasks';
import { units } from './units';
import { van } from './van';
import { vehicle } from './vehicle';
import { zones } from './zones';

export const tr: Translation = {
  admin,
  auth,
  batches,
  common,
  duty,
  files,
  followUp,
  history,
  inbox,
  map,
  profile,
  queue,
  refusals,
  registry,
  reports,
  route,
  rules,
  scan,
  shift,
  staff,
  stats,
  tasks,
  units,
  van,
  vehicle,
  zones,
};
