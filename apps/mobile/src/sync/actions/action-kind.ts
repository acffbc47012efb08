import type { ActionEnvelope } from '@fleet/domain/action';
import type { Refusal } from '@fleet/domain/refusal';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Client } from '../client';

export type ActionContext = Omit<Client, 'queue' | 'routes' | 'close'>;

/** One kind of work that the queue can carry. Its body is stored as JSON and outlives upgrades. */
export interface ActionKind<Body extends { vehicleId: string }> {
  /**
   * Posts the action and stores the rows that come back. It may run many times for one action, and
   * throws whatever the call threw. Call `envelope` just before the post, so that the age is true.
   * It may return a remark for the author, such as that a later change superseded theirs.
   */
  send(
    body: Body,
    envelope: () => ActionEnvelope,
    context: ActionContext,
  ): Promise<Refusal | undefined>;

  /** The vehicle as it will be once the server has accepted the action. */
  guess?(vehicle: Vehicle, body: Body, staffId: string): Vehicle;

  /** Deletes what the body points to, after its entry has left the queue for good. */
  discard?(body: Body, context: ActionContext): Promise<void>;
}
