import type { VanLoad } from '@fleet/domain/custody';
import { grouped } from '@fleet/domain/grouped';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { staffInScope, vehicleInScope } from '../../core/scope';
import { selectLiveDuties } from '../staff/queries';
import { codeOf } from '../vehicles/queries';

const maxListed = 2000;

/**
 * A van may be crossing another unit's zones, so the loads of the lead's own people count wherever
 * they are. Those of people who have gone off duty come first.
 */
export async function listStillOut(actor: Actor, { db, clock }: App): Promise<VanLoad[]> {
  const onDutyIds = selectLiveDuties({ db, clock }).clearSelect().select('duties.staffId');
  const rows = await db
    .selectFrom('vehicleStates')
    .innerJoin('staff', 'staff.id', 'holderId')
    .select(['vehicleStates.vehicleId', 'staff.id as holderId', 'displayName as holderName'])
    .select((eb) => [
      codeOf(eb.ref('vehicleStates.vehicleId')).as('qrCode'),
      eb('staff.id', 'in', onDutyIds).$castTo<boolean>().as('onDuty'),
      eb
        .selectFrom('statusChanges')
        .select('at')
        .whereRef('statusChanges.vehicleId', '=', 'vehicleStates.vehicleId')
        .where('to', '=', 'collected')
        .orderBy('at', 'desc')
        .limit(1)
        .as('since'),
    ])
    .where('holderId', 'is not', null)
    .where((eb) => eb.or([vehicleInScope(actor), staffInScope(actor, 'staff.id')]))
    .orderBy('onDuty')
    .orderBy('displayName')
    .orderBy('since')
    .limit(maxListed)
    .execute();

  return Array.from(
    grouped(rows, ({ holderId }) => holderId),
    ([holderId, load]) => {
      const [{ holderName, onDuty, since }] = load;
      const vehicles = load.map(({ vehicleId: id, qrCode }) => ({ id, qrCode }));
      return { holderId, holderName, onDuty, since, vehicles };
    },
  );
}
