import type { DeviceCommandKind } from '@fleet/domain/command';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { App } from '../../app';
import type { Sweep } from '../../core/sweeps';
import type { DeviceCommand } from '../../ports';
import { lockVehicles } from '../vehicles/queries';
import { settleStaffUnlock } from './acknowledgements';
import { announceResults, failedWith } from './queries';

const sweepEveryMs = 500;
const retryAfterMs = 1000;
/** Longer than a try can take, so only the commands of a server that died are taken over. */
const takeOverAfterMs = 7000;

export const takeOverFrom = (now: Date) => addMilliseconds(now, takeOverAfterMs);

/** Tries and deadlines live in the database and every server sweeps them, so a crash loses none. */
export const sweepCommands: Sweep = {
  name: 'commands',
  run: ({ courier }) => courier.sweep().then(() => sweepEveryMs),
};

/** Carries commands to the IoT platform, and fails those that nobody has answered in time. */
export class CommandCourier {
  private readonly errands = new Set<Promise<void>>();

  constructor(private readonly app: Pick<App, 'db' | 'log' | 'clock' | 'deviceGateway'>) {}

  async sweep(): Promise<void> {
    await this.failOverdue();
    await this.tryAgain();
  }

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

  private async tryAgain(): Promise<void> {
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
      .from('commands')
      .set({ nextTryAt: takeOverFrom(now) })
      .whereRef('commands.id', '=', 'commandId')
      .where((eb) => eb(eb.refTuple('commandId', 'vehicleId'), 'in', due))
      .where('expiresAt', '>', now.toISOString())
      .returning(['vehicleId', 'commandId', 'deviceId', 'kind', 'expiresAt'])
      .$narrowType<{ deviceId: string; kind: DeviceCommandKind }>()
      .execute();
    for (const { vehicleId, ...command } of taken) this.track(this.tryOnce(vehicleId, command));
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

  private async failOverdue(): Promise<void> {
    const { db, clock } = this.app;
    const overdue = db
      .selectFrom('commandResults')
      .innerJoin('commands', 'commands.id', 'commandId')
      .select(['commandId', 'vehicleId'])
      .where('state', '=', 'sent')
      .where('expiresAt', '<', clock.now().toISOString());
    if (!(await overdue.limit(1).executeTakeFirst())) return;

    await db.transaction().execute(async (tx) => {
      // A row that is being acknowledged is left to the next sweep, so the two cannot deadlock.
      const free = overdue
        .forUpdate('commandResults')
        .skipLocked()
        .$asTuple('commandId', 'vehicleId');
      const failed = await tx
        .updateTable('commandResults')
        .set(failedWith(refuse('noResponse')))
        .where((eb) => eb(eb.refTuple('commandId', 'vehicleId'), 'in', free))
        .returning('commandId')
        .execute();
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
