import type { Sweep } from '../../core/sweeps';
import type { StatusEvent } from '../../ports';
import { claimEvents, markDelivered, postpone } from './outbox';

const eventsAtOnce = 32;
const idleRestMs = 500;
/** So a platform that is down gets five requests a second at most, however many events wait. */
const restPerFailureMs = 200;

export const deliverStatusEvents: Sweep = {
  name: 'deliver-status-events',
  async run({ db, clock, log, riderPlatform }) {
    if (!riderPlatform) return idleRestMs;
    const events = await claimEvents(db, clock.now(), eventsAtOnce);
    if (events.length === 0) return idleRestMs;

    const faults = new Map<StatusEvent, unknown>();
    await Promise.all(
      events.map((event) =>
        riderPlatform.tell(event).catch((fault: unknown) => faults.set(event, fault)),
      ),
    );
    const delivered = events.filter((event) => !faults.has(event));
    if (delivered.length > 0) await markDelivered(db, delivered, clock.now());
    if (faults.size > 0) {
      const [err] = faults.values();
      log.warn({ err, events: faults.size }, 'Could not tell the rider platform');
      await postpone(db, [...faults.keys()], clock.now());
    }
    return delivered.length > 0 ? 0 : faults.size * restPerFailureMs;
  },
};
