import { refuse, type Refusal } from '@fleet/domain/refusal';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports';
import type { ActionContext } from '../actions/action-kind';
import { kindOf } from '../actions/index';
import { backoffMs } from '../backoff';
import { endsSession, refusalOf } from '../failure';
import { QueueStore, type Entry, type NamedWork, type QueuedAction } from './queue-store';

const retryLimitMs = 60_000;

export interface QueueState {
  /** Oldest first. */
  unsent: QueuedAction[];
  needsAttention: QueuedAction[];
  /** The server's latest refusal, or its remark on work that it accepted. */
  news?: { action: QueuedAction; refusal: Refusal; isAccepted: boolean };
}

/** Every status change, report, task update and batch item update passes here, online too. */
export class ActionQueue {
  readonly state = createStore<QueueState>(() => ({ unsent: [], needsAttention: [] }));

  private readonly store: QueueStore;
  private isOpen = false;
  private isSending = false;
  /** Since the try in flight began, as when the link has come back while it hung. */
  private wasHurried = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly context: ActionContext) {
    this.store = new QueueStore(context.ports.queueStorage, context.session.me.id);
  }

  /** Sends until the returned function is called. What is left waits for the author's return. */
  open(): Unsubscribe {
    this.isOpen = true;
    const stops = [
      this.context.ports.queueStorage.onOutsideChange(() => this.changed()),
      this.context.connection.state.subscribe(({ socket }) => {
        if (socket) this.sendNow();
      }),
    ];
    this.changed();
    return () => {
      this.isOpen = false;
      clearTimeout(this.retry);
      for (const stop of stops) stop();
    };
  }

  /** Nothing is shown or sent before it is stored. */
  readonly add = (work: NamedWork): Refusal | undefined => {
    const { fleet, ports } = this.context;
    const qrCode = work.qrCode ?? fleet.get(work.body.vehicleId)?.qrCode;
    return this.append({ ...work, qrCode, id: ports.newId(), createdAt: Date.now() });
  };

  /** Lets the entries behind a stuck one go first. Only a person decides that. */
  setAside(action: QueuedAction): void {
    this.store.note(action, (progress) => ({ ...progress, hold: { why: 'setAside' } }));
    this.changed();
    this.sendNow();
  }

  resend(action: QueuedAction): Refusal | undefined {
    const { key, attempts, hold, ...entry } = action;
    // A double tap, or another browser tab, may have resent it already.
    if (!this.store.list().some((stored) => stored.key === key)) return undefined;
    // A refused id would get its refusal again. One that was set aside may have arrived.
    const id = hold?.why === 'refused' ? this.context.ports.newId() : entry.id;
    return this.append({ ...entry, id }, action);
  }

  dismiss(action: QueuedAction): Promise<void> {
    return this.forget(action);
  }

  /** Cuts the wait after a failure short. */
  sendNow(): void {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.wasHurried = true;
    void this.drain();
  }

  private append(entry: Entry, replaced?: QueuedAction): Refusal | undefined {
    try {
      this.store.append(entry);
    } catch {
      return refuse('notSaved');
    }
    if (replaced) this.store.remove(replaced);
    this.changed();
    return undefined;
  }

  private changed(): void {
    const actions = this.store.list();
    const unsent = actions.filter(({ hold }) => !hold);
    const { fleet, session } = this.context;
    fleet.setGuesses(
      unsent.map((action) => ({
        vehicleId: action.body.vehicleId,
        apply: (vehicle) => kindOf(action).guess?.(vehicle, action.body, session.me.id) ?? vehicle,
      })),
    );
    this.state.setState({ unsent, needsAttention: actions.filter(({ hold }) => hold) });
    void this.drain();
  }

  private async drain(): Promise<void> {
    if (this.isSending || this.retry) return;
    this.isSending = true;
    try {
      while (this.isOpen && this.state.getState().unsent.length) {
        this.wasHurried = false;
        await this.context.ports.queueStorage.exclusively(() => this.sendOldest());
        this.changed();
      }
    } catch {
      this.changed();
      const failures = this.wasHurried ? 0 : (this.state.getState().unsent[0]?.attempts ?? 0);
      if (this.isOpen)
        this.retry = setTimeout(() => this.sendNow(), backoffMs(failures, retryLimitMs));
    } finally {
      this.isSending = false;
    }
  }

  /** Throws unless our server has accepted or refused this very action. */
  private async sendOldest(): Promise<void> {
    const action = this.store.list().find(({ hold }) => !hold);
    if (!action || !this.isOpen) return;
    const envelope = () => ({
      actionId: action.id,
      ageMs: Math.max(0, Date.now() - action.createdAt),
    });
    try {
      const remark = await kindOf(action).send(action.body, envelope, this.context);
      // Once the entry is gone, only the cache can show its effect after a restart.
      await this.context.feed.saveVehicle(action.body.vehicleId);
      await this.forget(action);
      if (remark) this.state.setState({ news: { action, refusal: remark, isAccepted: true } });
    } catch (error) {
      const refusal = refusalOf(error);
      const isFinal = refusal && !endsSession(refusal) && refusal.code !== 'tooManyRequests';
      this.store.note(action, ({ attempts, hold }) => ({
        attempts: attempts + 1,
        hold: isFinal ? { why: 'refused', code: refusal.code, values: refusal.values } : hold,
      }));
      if (!isFinal) throw error;
      this.state.setState({ news: { action, refusal, isAccepted: false } });
    }
  }

  /** The entry goes first: a photo without an entry is litter, but the reverse is lost work. */
  private async forget(action: QueuedAction): Promise<void> {
    // It may have been set aside and resent while it was in flight.
    for (const copy of this.store.list()) if (copy.id === action.id) this.store.remove(copy);
    this.changed();
    await kindOf(action).discard?.(action.body, this.context).catch(console.warn);
  }
}
