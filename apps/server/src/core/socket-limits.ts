import type { WebSocket } from '@fastify/websocket';
import type { Refusal, RefusalCode } from '@fleet/domain/refusal';
import { Places } from './allowances';

export const socketLimits = {
  messageBytes: 64 * 1024,
  /** After a reconnect, a client sends all its subscriptions as one message. */
  callsPerMessage: 100,
  messagesPerWindow: 300,
  windowMs: 10_000,
  tokenWithinMs: 10_000,
  subscriptions: 50,
  /** Each starts with a snapshot of the person's whole scope. */
  fleetSubscriptions: 5,
};

/** WebSocket's "policy violation". The reason is a refusal code. */
export const overLimitCloseCode = 1008;

/** Holds one socket to its limits. */
export class SocketGuard {
  private readonly subscriptions = new Places(socketLimits.subscriptions);
  private readonly fleetSubscriptions = new Places(socketLimits.fleetSubscriptions);
  private readonly tokenDeadline: ReturnType<typeof setTimeout>;
  private window = { endsAt: 0, messages: 0 };

  constructor(private readonly socket: WebSocket) {
    this.tokenDeadline = setTimeout(() => this.close('signedOut'), socketLimits.tokenWithinMs);
    socket.once('close', () => clearTimeout(this.tokenDeadline));
    for (const event of ['message', 'ping']) socket.on(event, () => this.countMessage());
  }

  tokenArrived(): void {
    clearTimeout(this.tokenDeadline);
  }

  admitSubscription(path: string, until: AbortSignal): Refusal | undefined {
    const isFleet = path === 'vehicles.inViewport';
    const refusal = isFleet ? this.fleetSubscriptions.take(path, until) : undefined;
    return refusal ?? this.subscriptions.take('any', until);
  }

  private countMessage(): void {
    const now = performance.now();
    if (now > this.window.endsAt)
      this.window = { endsAt: now + socketLimits.windowMs, messages: 0 };
    if (++this.window.messages > socketLimits.messagesPerWindow) this.close('tooManyRequests');
  }

  private close(reason: RefusalCode): void {
    // Messages keep coming until the other end agrees to close.
    this.socket.removeAllListeners('message');
    this.socket.close(overLimitCloseCode, reason);
  }
}
