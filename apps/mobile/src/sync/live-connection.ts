import { createTRPCClient, createWSClient, wsLink, type TRPCWebSocketClient } from '@trpc/client';
import type { Unsubscribable } from '@trpc/server/observable';
import { createStore } from 'zustand/vanilla';
import type { Network, Unsubscribe } from '../ports';
import { sessionLink, type Api, type Credentials } from './api';
import { backoffMs } from './backoff';

const pingAfterMs = 4000;
const silenceLimitMs = 12_000;
const retryLimitMs = 15_000;

export interface ConnectionState {
  /** It is `connecting` only until the first attempt has an outcome. */
  status: 'connecting' | 'online' | 'offline';
  socket?: Api;
}

/**
 * The WebSocket, which also decides whether the app is offline. Each attempt has a new tRPC client:
 * its own reconnection waits for a silent socket to close, and cannot be hurried.
 */
export class LiveConnection {
  readonly state = createStore<ConnectionState>(() => ({ status: 'connecting' }));
  /** The last sign of life from the socket. A phone may have slept for hours since. */
  heardAt = 0;

  private attempt?: TRPCWebSocketClient;
  /** The next attempt while there is no socket, and the silence limit while there is one. */
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isClosed = false;
  private stopWatchingNetwork?: Unsubscribe;

  constructor(
    private readonly network: Network,
    private readonly credentials: Credentials,
  ) {}

  open(): void {
    this.connect();
    this.stopWatchingNetwork = this.network.onChange((mayBeOnline) => {
      if (!mayBeOnline) this.drop();
      else if (!this.attempt || Date.now() - this.heardAt > 2 * pingAfterMs) this.connect();
    });
  }

  close(): void {
    this.isClosed = true;
    this.stopWatchingNetwork?.();
    this.hangUp();
  }

  /** Subscribes on the present socket and on each later one. */
  whileOnline(subscribe: (socket: Api) => Unsubscribable): Unsubscribe {
    let subscription: Unsubscribable | undefined;
    const follow = ({ socket }: ConnectionState, before?: ConnectionState) => {
      if (socket === before?.socket) return;
      subscription?.unsubscribe();
      subscription = socket && subscribe(socket);
    };
    follow(this.state.getState());
    const stopFollowing = this.state.subscribe(follow);
    return () => {
      stopFollowing();
      subscription?.unsubscribe();
    };
  }

  /** Gives the socket up, and tries again soon. */
  readonly drop = (): void => {
    if (this.isClosed) return;
    this.hangUp();
    this.state.setState({ status: 'offline' });
    this.timer = setTimeout(() => this.connect(), backoffMs(++this.failures, retryLimitMs));
  };

  private connect(): void {
    this.hangUp();
    const lost = () => {
      if (this.attempt === attempt) this.drop();
    };
    const attempt = createWSClient({
      url: `${this.network.serverUrl.replace(/^http/, 'ws')}/trpc`,
      WebSocket: this.network.WebSocket,
      connectionParams: { token: this.credentials.token },
      keepAlive: { enabled: true, intervalMs: pingAfterMs, pongTimeoutMs: 10 * silenceLimitMs },
      onOpen: () => {
        if (this.attempt === attempt) this.opened(attempt);
      },
      onClose: lost,
      onError: lost,
    });
    this.attempt = attempt;
    this.heard();
  }

  private opened(attempt: TRPCWebSocketClient): void {
    const openedAt = Date.now();
    attempt.connection?.ws.addEventListener('message', () => {
      if (this.attempt !== attempt) return;
      this.heard();
      // A server that accepts sockets and then fails them must not reset the backoff.
      if (this.heardAt - openedAt > pingAfterMs) this.failures = 0;
    });
    const socket: Api = createTRPCClient({
      links: [sessionLink(this.credentials), wsLink({ client: attempt })],
    });
    this.state.setState({ status: 'online', socket });
  }

  private heard(): void {
    this.heardAt = Date.now();
    clearTimeout(this.timer);
    this.timer = setTimeout(this.drop, silenceLimitMs);
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    this.state.setState({ socket: undefined });
    void this.attempt?.close();
    this.attempt = undefined;
  }
}
