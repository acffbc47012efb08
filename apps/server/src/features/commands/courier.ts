import { endangersRider, type DeviceCommandKind } from '@fleet/domain/command';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { App } from '../../app';
import type { DeviceCommand } from '../../ports';
import { lockVehicles } from '../vehicles/queries';
import { settleStaffUnlock } from './acknowledgements';
import { announceResults, failedWith } from './queries';

const retryAfterMs = 1000;
/** Longer than a try can take, so only the commands of a server that died are taken over. */
const takeOverAfterMs = 7000;

export const takeOverFrom = (now: Date) => addMilliseconds(now, takeOverAfterMs);

/** Carries commands to the IoT platform. */
export class CommandCourier {
  private readonly errands = new Set<Promise<void>>();

  constructor(private readonly app: Pick<App, 'db' | 'log' | 'clock' | 'deviceGateway'>) {}

  async close(): Promise<void> {
    await Promise.all(this.errands);
  }

  /** Call it after the commit: an acknowledgement can arrive before the platform's own reply. */
  deliver(vehicleId: string, command: DeviceCommand): void {
    this.track(this.tryOnce(vehicleId, command, { isFirst: true }));
  }

  private async tryOnce(vehicleId: string, command: DeviceCommand, { isFirst = false } = {}) {
    const { db, clock, deviceGateway } = this.app;
    let nextTryAt: Date | null = null;
    try {
      const outcome = await deviceGateway.send(command);
      // An earlier try may have got through, so only a refusal of the first is definite.
      if (isRefusal(outcome) && isFirst) await this.fail(vehicleId, command, outcome);
    } catch (err) {
      this.warn(err, 'Could not deliver a command');
      nextTryAt = addMilliseconds(clock.now(), retryAfterMs);
    }
    await db
      .updateTable('commandResults')
      .set({ nextTryAt })
      .where((eb) => eb.and({ commandId: command.commandId, vehicleId }))
      .where('nextTryAt', 'is not', null)
      .execute()
      .catch((err: unknown) => this.warn(err, 'Could not record the try of a command'));
  }

  async tryAgain(): Promise<void> {
    const { db, clock } = this.app;
    const now = clock.now();
    const due = db
      .selectFrom('commandResults')
      .select(['commandId', 'vehicleId'])
      .where('state', '=', 'sent')
      .where('nextTryAt', '<=', now.toISOString())
      .forUpdate()
      .skipLocked()
      .$asTuple('commandId', 'vehicleId');
    const taken = await db
      .updateTable('commandResults')
      .from(['commands', 'vehicleStates'])
      .set({ nextTryAt: takeOverFrom(now) })
      .whereRef('commands.id', '=', 'commandId')
      .whereRef('vehicleStates.vehicleId', '=', 'commandResults.vehicleId')
      .where((eb) => eb(eb.refTuple('commandId', 'commandResults.vehicleId'), 'in', due))
      .where('expiresAt', '>', now.toISOString())
      .returning(['commandResults.vehicleId', 'commandId', 'deviceId', 'kind', 'expiresAt'])
      .returning(['inRide', 'lastMovingAt', 'lastTelemetryAt'])
      .$narrowType<{ deviceId: string; kind: DeviceCommandKind }>()
      .execute();
    for (const { vehicleId, commandId, deviceId, kind, expiresAt, ...motion } of taken) {
      // A ride may have begun while the platform was away.
      if (endangersRider(kind, motion, now.getTime())) continue;
      this.track(this.tryOnce(vehicleId, { commandId, deviceId, kind, expiresAt }));
    }
  }

  private fail(vehicleId: string, { commandId, kind }: DeviceCommand, refusal: Refusal) {
    return this.app.db.transaction().execute(async (tx) => {
      await lockVehicles(tx, [vehicleId]).execute();
      const failed = await tx
        .updateTable('commandResults')
        .set(failedWith(refusal))
        .where((eb) => eb.and({ commandId, vehicleId, state: 'sent' }))
        .returning('commandId')
        .execute();
      if (failed.length) await settleStaffUnlock(tx, vehicleId, kind, false);
      await announceResults(tx, failed);
    });
  }

  private track(errand: Promise<void>): void {
    this.errands.add(errand);
    void errand.finally(() => this.errands.delete(errand));
  }

  private warn(err: unknown, message: string): void {
    this.app.log.warn({ err }, message);
  }
}
