import { refuse, type Refusal } from '@fleet/domain/refusal';
import { sessionHours } from '@fleet/domain/staff';
import { addHours } from 'date-fns/addHours';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { httpAccess, type Api } from './api';
import { openClient, type Client, type Session } from './client';
import { createQueryClient } from './query-cache';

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
  const text = await ports.sessionStorage.read();
  return text ? (JSON.parse(text) as Session) : undefined;
}

/** Who is signed in on this device. */
export class Account {
  readonly state = createStore<AccountState>(() => ({ status: 'restoring' }));
  readonly queryClient = createQueryClient();
  /** For the procedures that need no session. */
  readonly publicApi: Api;

  private expiryCheck?: ReturnType<typeof setInterval>;

  constructor(private readonly ports: Ports) {
    this.publicApi = httpAccess(ports.network).api;
  }

  /** Needs no connection. */
  async restore(): Promise<void> {
    const session = await storedSession(this.ports).catch(() => undefined);
    if (!session) this.state.setState({ status: 'signedOut' });
    else if (Date.now() < session.endsAt) await this.begin(session);
    else await this.endSession(refuse('signedOut'));
  }

  /** Takes the token that a sign-in has earned. */
  async signIn(token: string): Promise<void> {
    const me = await httpAccess(this.ports.network, { token }).api.staff.me.query();
    const session: Session = { token, me, endsAt: addHours(Date.now(), sessionHours).getTime() };
    await this.endSession();
    await this.ports.sessionStorage.write(JSON.stringify(session));
    await this.begin(session);
  }

  /** Wipes the session and the fleet's data from the device. Unsent work stays for its author. */
  async endSession(endedBy?: Refusal): Promise<void> {
    this.close();
    this.state.setState({ status: 'signedOut', endedBy });
    await Promise.all([this.ports.sessionStorage.clear(), this.ports.cacheStorage.clear()]);
  }

  close(): void {
    clearInterval(this.expiryCheck);
    this.state.getState().client?.close();
    this.queryClient.getQueryCache().clear();
  }

  private async begin(session: Session): Promise<void> {
    const end = (why: Refusal) => {
      const { status, client } = this.state.getState();
      // A late reply to an earlier session must not end this one.
      if (status === 'signedIn' && client?.session === session) void this.endSession(why);
    };
    const { ports, queryClient } = this;
    const client = await openClient({ ports, session, queryClient }, end);
    this.expiryCheck = setInterval(() => {
      if (Date.now() >= session.endsAt) end(refuse('signedOut'));
    }, expiryCheckMs);
    this.state.setState({ status: 'signedIn', client, endedBy: undefined });
  }
}
