import type { CommandKind } from '@fleet/domain/command';
import { uuid } from '@fleet/domain/fields';
import { refuse } from '@fleet/domain/refusal';
import type { Acknowledgement } from '@fleet/domain/telemetry-message';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { announceResults, failedWith } from './queries';

type Awaiting = Awaited<ReturnType<typeof selectAwaiting>>[number];

const keyOf = ({ commandId, deviceId }: Pick<Awaiting, 'commandId' | 'deviceId'>) =>
  `${commandId.toLowerCase()} ${String(deviceId)}`;

/**
 * Records each device's first answer, in the transaction that has locked the devices' vehicles.
 * It returns the acknowledgements that answer nothing that was asked of their device.
 */
export async function takeAcknowledgements(tx: Database, answers: Acknowledgement[], now: Date) {
  const commandIds = answers
    .map(({ commandId }) => commandId)
    .filter((commandId) => uuid.safeParse(commandId).success);
  const asked = commandIds.length ? await selectAwaiting(tx, commandIds) : [];
  const byKey = new Map(asked.map((result) => [keyOf(result), result]));

  const unasked = new Set<Acknowledgement>();
  const answered = new Set<Awaiting>();
  for (const answer of answers) {
    const result = byKey.get(keyOf(answer));
    if (!result) unasked.add(answer);
    else if (result.acknowledgedAt === null && !answered.has(result)) {
      answered.add(result);
      await record(tx, result, answer, now);
    }
  }
  await announceResults(tx, [...answered]);
  return unasked;
}

function selectAwaiting(tx: Database, commandIds: string[]) {
  return tx
    .selectFrom('commandResults')
    .innerJoin('commands', 'commands.id', 'commandId')
    .select(['commandId', 'vehicleId', 'deviceId', 'kind', 'expiresAt', 'acknowledgedAt'])
    .where('commandId', '=', anyOf(commandIds))
    .where('deviceId', 'is not', null)
    .execute();
}

async function record(tx: Database, result: Awaiting, { ok, error }: Acknowledgement, now: Date) {
  const { commandId, vehicleId, kind, expiresAt } = result;
  const update = tx
    .updateTable('commandResults')
    .where('commandId', '=', commandId)
    .where('vehicleId', '=', vehicleId);
  const { state } = await update
    .set({ acknowledgedAt: now, acknowledgedOk: ok })
    .returning('state')
    .executeTakeFirstOrThrow();
  if (state !== 'sent' || now.getTime() > Date.parse(expiresAt)) return;

  const failure = error
    ? refuse('deviceRefusedBecause', { reason: error })
    : refuse('deviceRefused');
  await update.set(ok ? { state: 'confirmed' } : failedWith(failure)).execute();
  await settleStaffUnlock(tx, vehicleId, kind, ok);
}

/** Tells the telemetry rules whether an open lock is our own doing, and so no ride. */
export async function settleStaffUnlock(
  tx: Database,
  vehicleId: string,
  kind: CommandKind,
  ok: boolean,
): Promise<void> {
  const update = tx.updateTable('vehicleStates').where('vehicleId', '=', vehicleId);
  if (kind === 'unlock') {
    await update.set(ok ? { unlockedByStaff: true } : { unlockExpiresAt: null }).execute();
  } else if (kind === 'lock' && ok) {
    await update.set({ unlockedByStaff: false, unlockExpiresAt: null }).execute();
  }
}
