import { refuse, type Refusal } from '@fleet/domain/refusal';
import { sessionHours } from '@fleet/domain/staff';
import { addHours } from 'date-fns/addHours';
import { createStore } from 'zustand/vanilla';
import type { Ports, Unsubscribe } from '../ports';
import { httpAccess, type Api } from './api';
import { openClient, type Client, type Session } from './client';
import { SignOuts } from './sign-outs';

/** A timer for the whole session would stand still while the phone sleeps. */
const expiryCheckMs = 10_000;

export interface AccountState {
  status: 'restoring' | 'signedIn' | 'signedOut';
  /** The latest one stays after its session, for the screens that are still on their way out. */
  client?: Client;
  /** Why the last session ended, unless the person ended it. */
  endedBy?: Refusal;
}

export async function storedSession(ports: Pick<Ports, 'sessionStorage'>) {
  const text = await ports.sessionStorage.read('session');
  return text ? (JSON.parse(text) as Session) : undefined;
}

/** Who is signed in on this device. Every tab of a browser follows the one stored session. */
export class Account {
  readonly state = createStore<AccountState>(() => ({ status: 'restoring' }));
  /** For the procedures that need no session. */
  readonly publicApi: Api;

  private readonly signOuts: SignOuts;
  private session?: Session;
  private lastStep: Promise<unknown> = Promise.resolve();
  private expiryCheck?: ReturnType<typeof setInterval>;
  private stopFollowingTabs?: Unsubscribe;

  constructor(private readonly ports: Ports) {
    this.publicApi = httpAccess(ports.network).api;
    this.signOuts = new SignOuts(ports);
  }

  /** Needs no connection. */
  restore(): Promise<void> {
    const follow = () => this.inTurn(() => this.followStorage());
    this.signOuts.open();
    this.stopFollowingTabs = this.ports.sessionStorage.onOutsideChange(() => void follow());
    return follow();
  }

  /** Takes the token that a sign-in has earned. */
  async signIn(token: string): Promise<void> {
    const me = await httpAccess(this.ports.network, { token }).api.staff.me.query();
    const session: Session = { token, me, endsAt: addHours(Date.now(), sessionHours).getTime() };
    await this.inTurn(async () => {
      await this.wipe();
      await this.ports.sessionStorage.write('session', JSON.stringify(session));
      await this.begin(session);
    });
  }

  /** Never waits for the server: a shared phone is handed over with or without a signal. */
  signOut(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.session) return;
      await this.signOuts.add(this.session.token).catch(console.warn);
      await this.wipe();
      this.signOuts.send();
    });
  }

  close(): void {
    this.stopFollowingTabs?.();
    this.signOuts.close();
    this.closeClient();
  }

  /** Each step reads and writes storage, so two must not interleave. */
  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.lastStep.then(step);
    this.lastStep = Promise.allSettled([done]);
    return done;
  }

  /** `ended` says that this tab's own session is over, whatever is stored. */
  private async followStorage(ended?: Refusal): Promise<void> {
    const stored = await storedSession(this.ports).catch(() => undefined);
    if (!stored) {
      this.leave(ended);
      await this.ports.cacheStorage.clear();
    } else if (stored.token === this.session?.token) {
      if (ended) await this.wipe(ended);
    } else if (Date.now() >= stored.endsAt) {
      await this.wipe(refuse('signedOut'));
    } else {
      if (this.session) this.leave();
      await this.begin(stored);
    }
  }

  private async begin(session: Session): Promise<void> {
    const end = (why: Refusal) =>
      void this.inTurn(async () => {
        // A late reply to an earlier session must not end this one.
        if (this.session === session) await this.followStorage(why);
      });
    const client = await openClient({ ports: this.ports, session }, end);
    this.session = session;
    this.expiryCheck = setInterval(() => {
      if (Date.now() >= session.endsAt) end(refuse('signedOut'));
    }, expiryCheckMs);
    this.state.setState({ status: 'signedIn', client, endedBy: undefined });
  }

  /** Takes the session and the fleet's data off the device. Unsent work stays for its author. */
  private async wipe(endedBy?: Refusal): Promise<void> {
    const { sessionStorage, cacheStorage, files } = this.ports;
    this.leave(endedBy);
    await Promise.all([sessionStorage.clear('session'), cacheStorage.clear()]);
    files.forgetShared();
  }

  private leave(endedBy?: Refusal): void {
    if (this.state.getState().status === 'signedOut') return;
    this.closeClient();
    this.state.setState({ status: 'signedOut', endedBy });
  }

  private closeClient(): void {
    clearInterval(this.expiryCheck);
    if (this.session) this.state.getState().client?.close();
    this.session = undefined;
  }
}
