import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { anyOf } from '../../db/any-of';
import { selectStaff } from '../staff/queries';

/** Adds each crew's name and position. They must all be the actor's own people, and on duty. */
export async function musterCrews<Crew extends { staffId: string }>(
  actor: Actor,
  app: Pick<App, 'db' | 'clock'>,
  asked: Crew[],
) {
  const people = await selectStaff(actor, app)
    .where('staff.id', '=', anyOf(asked.map(({ staffId }) => staffId)))
    .where('staff.active', '=', true)
    .forShare('staff')
    .execute();

  const crews = [];
  for (const crew of asked) {
    const person = people.find(({ id }) => id === crew.staffId);
    if (!person) return refuse('assigneeUnavailable');
    const { displayName: name, onDuty, lastLat: lat, lastLon: lon } = person;
    if (!onDuty) return refuse('crewOffDuty', { name });
    crews.push({ ...crew, name, position: { lat, lon } });
  }
  return crews;
}
