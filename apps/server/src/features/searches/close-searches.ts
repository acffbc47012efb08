/** Failed searches count until their vehicle turns up: by a signal, or in somebody's hands. */
import { metresPerDegree } from '@fleet/domain/geo';
import { newPlaceFromM } from '@fleet/domain/search';
import type { Vehicle } from '@fleet/domain/vehicle';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { App } from '../../app';
import { announce } from '../../core/changes';
import { unitIdsReachedByStaff } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import type { Notify } from '../notifications/notifying';

/** A condition on `failedSearches`. Over a few streets, the earth is flat enough. */
export const isReportedElsewhere = sql<boolean>`(
  select state.lat is not null and (shown_lat is null or ${sql.lit(newPlaceFromM / metresPerDegree)} < sqrt(
    (state.lat - shown_lat) ^ 2 + ((state.lon - shown_lon) * cosd(shown_lat)) ^ 2
  ))
  from vehicle_states as state where state.vehicle_id = failed_searches.vehicle_id
)`;

async function closeSearches(tx: Database, ids: string[], which: Expression<SqlBool>, at: Date) {
  const closed = await tx
    .updateTable('failedSearches')
    .set({ closedAt: at })
    .where('vehicleId', '=', anyOf(ids))
    .where('closedAt', 'is', null)
    .where(which)
    .returning('unitId')
    .execute();
  const unitIds = closed.map(({ unitId }) => unitId);
  if (closed.length > 0) await announce(tx, { topic: 'searches', unitIds });
  return unitIds;
}

/** Somebody had their hands on these locked vehicles. A search that failed after that stands. */
export async function markFound(tx: Database, vehicleIds: string[], at: Date): Promise<void> {
  await closeSearches(tx, vehicleIds, sql`at <= ${at}`, at);
}

/** Closes the searches of places that the locked vehicle has left. If it was missing, leads hear. */
export async function followSignal(
  { clock }: App,
  tx: Database,
  { id, qrCode, unitId }: Pick<Vehicle, 'id' | 'qrCode' | 'unitId'>,
  notify: Notify,
): Promise<void> {
  const wasMissing = await tx
    .selectFrom('missingVehicles')
    .select('vehicleId')
    .where('vehicleId', '=', id)
    .executeTakeFirst();
  const searchedUnitIds = await closeOutdated(tx, id, clock.now());
  if (!wasMissing || searchedUnitIds.length === 0) return;

  const notice = { kind: 'missingSignalled' as const, vehicleId: id, qrCode };
  const leads = await leadsOf(tx, [unitId, ...searchedUnitIds]);
  await notify(
    tx,
    leads.map(({ id: staffId }) => ({ staffId, notice })),
  );
}

export function closeOutdated(tx: Database, vehicleId: string, now: Date) {
  return closeSearches(tx, [vehicleId], isReportedElsewhere, now);
}

/** Where the units have no lead, the admins. */
async function leadsOf(tx: Database, unitIds: (string | null)[]) {
  const staff = tx.selectFrom('staff').select('id').where('active', '=', true);
  const leads = await staff
    .where('role', '=', 'lead')
    .where(unitIdsReachedByStaff, '&&', sql<string[]>`${unitIds}`)
    .execute();
  return leads.length > 0 ? leads : staff.where('role', '=', 'admin').execute();
}
