import type { Ports } from '../ports';
import { storedSession, type Account } from './account';
import { httpAccess } from './api';
import { endsSession, refusalOf } from './failure';

/**
 * Sends the tracker's positions for as long as the server wants them. It needs no screen, because
 * a phone starts a closed app without one to hand over a position.
 */
export function sendDutyPositions(
  ports: Pick<Ports, 'dutyTracker' | 'sessionStorage' | 'network'>,
  account: Account,
): void {
  const { dutyTracker, network } = ports;

  dutyTracker.deliverTo(async ({ lat, lon }) => {
    const session = await storedSession(ports);
    if (!session || Date.now() >= session.endsAt) return dutyTracker.stop();
    try {
      await httpAccess(network, session).api.duty.sharePosition.mutate({ lat, lon });
    } catch (error) {
      // A position that did not get through is not kept: the next one is better.
      const refusal = refusalOf(error);
      if (refusal && (refusal.code === 'offDuty' || endsSession(refusal))) await dutyTracker.stop();
    }
  });

  account.state.subscribe(({ status }) => {
    if (status === 'signedOut') void dutyTracker.stop();
  });
}
