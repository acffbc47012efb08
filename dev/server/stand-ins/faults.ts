import type { Ports } from '@fleet/server/ports';

/** What the dev panel has told to fail. */
export interface Faults {
  routing: boolean;
  push: boolean;
  riders: boolean;
}

const fail = (what: string) => Promise.reject(new Error(`The dev panel makes ${what} fail.`));

export function withFaults(real: Ports, faults: Faults): Ports {
  return {
    ...real,
    routePlanner: {
      plan: (...request) => (faults.routing ? fail('routing') : real.routePlanner.plan(...request)),
    },
    notifier: {
      deliver: (notifications) =>
        faults.push ? fail('push') : real.notifier.deliver(notifications),
    },
  };
}
