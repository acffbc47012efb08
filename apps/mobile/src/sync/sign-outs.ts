import type { Ports, Unsubscribe } from '../ports';
import { httpAccess } from './api';
import { endsSession, refusalOf } from './failure';

const retryEveryMs = 15_000;

/** Sessions that have ended on this device. Each is kept until the server has revoked it. */
export class SignOuts {
  private retry?: ReturnType<typeof setTimeout>;
  private stopWatchingNetwork?: Unsubscribe;

  constructor(private readonly ports: Pick<Ports, 'sessionStorage' | 'network'>) {}

  open(): void {
    this.stopWatchingNetwork = this.ports.network.onChange((mayBeOnline) => {
      if (mayBeOnline) this.send();
    });
    this.send();
  }

  close(): void {
    clearTimeout(this.retry);
    this.stopWatchingNetwork?.();
    this.stopWatchingNetwork = undefined;
  }

  async add(token: string): Promise<void> {
    await this.keep([...(await this.tokens()), token]);
  }

  send(): void {
    this.revokeAll().catch(() => {
      clearTimeout(this.retry);
      if (this.stopWatchingNetwork) this.retry = setTimeout(() => this.send(), retryEveryMs);
    });
  }

  private async revokeAll(): Promise<void> {
    for (const token of await this.tokens()) {
      try {
        await httpAccess(this.ports.network, { token }).api.auth.signOut.mutate();
      } catch (error) {
        const refusal = refusalOf(error);
        if (!refusal || !endsSession(refusal)) throw error;
      }
      await this.keep((await this.tokens()).filter((other) => other !== token));
    }
  }

  private async tokens(): Promise<string[]> {
    return JSON.parse((await this.ports.sessionStorage.read('sign-outs')) ?? '[]') as string[];
  }

  private keep(tokens: string[]): Promise<void> {
    const { sessionStorage } = this.ports;
    return tokens.length
      ? sessionStorage.write('sign-outs', JSON.stringify(tokens))
      : sessionStorage.clear('sign-outs');
  }
}
