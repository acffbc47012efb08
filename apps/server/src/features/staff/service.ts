import type { Staff } from '@fleet/domain/staff';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { selectStaff } from './queries';

export function getMe(actor: Actor, app: App): Promise<Staff> {
  return selectStaff(actor, app).where('staff.id', '=', actor.id).executeTakeFirstOrThrow();
}

export function listStaff(actor: Actor, app: App): Promise<Staff[]> {
  return selectStaff(actor, app).orderBy('staff.displayName').execute();
}
