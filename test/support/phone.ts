import { randomUUID } from 'node:crypto';
import { Account } from '@fleet/mobile/src/sync/account';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { MemoryPhotoFiles } from '../fakes/photo-files';

/** The app's real sync layer in Node, on a device whose storage is in memory. */
export class Phone {
  readonly disk = { session: new Map(), cache: new Map(), queue: new Map() };
  readonly photoFiles = new MemoryPhotoFiles();
  /** Replace it to spoil the phone's HTTP. */
  fetch = (url, init) => fetch(url, init);
  private readonly networkListeners = new Set<(mayBeOnline: boolean) => void>();
  account: Account;

  constructor(public serverUrl: string) {
    onTestFinished(() => this.account?.close());
  }

  static async signedIn({ url }, { token }) {
    const phone = new Phone(url);
    await phone.restart();
    await phone.account.signIn(token);
    await expect.poll(() => phone.client.fleet.isLoaded).toBe(true);
    return phone;
  }

  get client() {
    return this.account.state.getState().client;
  }

  get queue() {
    return this.client.queue.state.getState();
  }

  /** As when the system kills the app: whatever the old one still does never reaches the disk. */
  async restart() {
    const killed = this.account;
    const disk = (name) => (this.account === account ? this.disk[name] : new Map());
    const account = new Account({
      newId: randomUUID,
      photoFiles: this.photoFiles,
      files: { forgetShared: () => undefined },
      network: {
        serverUrl: this.serverUrl,
        WebSocket,
        fetch: async (url, init) => {
          const response = await this.fetch(url, init);
          return this.account === account ? response : new Promise(() => undefined);
        },
        onChange: (listener) => {
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
      },
      sessionStorage: {
        read: async (key) => disk('session').get(key) ?? null,
        write: async (key, text) => disk('session').set(key, text),
        clear: async (key) => disk('session').delete(key),
        onOutsideChange: () => () => undefined,
      },
      cacheStorage: {
        entries: async () => [...disk('cache')],
        set: async (key, value) => disk('cache').set(key, value),
        remove: async (key) => disk('cache').delete(key),
        clear: async () => disk('cache').clear(),
      },
      queueStorage: {
        keys: () => [...disk('queue').keys()],
        get: (key) => disk('queue').get(key),
        set: (key, value) => disk('queue').set(key, value),
        remove: (key) => disk('queue').delete(key),
        onOutsideChange: () => () => undefined,
        exclusively: (work) => work(),
      },
    });
    this.account = account;
    killed?.close();
    await account.restore();
  }

  networkChanged(mayBeOnline: boolean) {
    for (const listener of this.networkListeners) listener(mayBeOnline);
  }

  loseHttp() {
    this.fetch = () => Promise.reject(new TypeError('Network request failed'));
  }

  regainHttp() {
    this.fetch = (url, init) => fetch(url, init);
  }

  setStatus({ id }, status, note = undefined) {
    return this.client.queue.add({
      kind: 'vehicles.setStatus',
      body: { vehicleId: id, status, note },
    });
  }

  async report({ id }, fields = {}) {
    const photoIds = [randomUUID(), randomUUID()];
    for (const photoId of photoIds) await this.photoFiles.keep(this.client.session.me.id, photoId);
    const body = { vehicleId: id, category: 'brake', severity: 'high', photoIds, ...fields };
    return this.client.queue.add({ kind: 'reports.create', body });
  }

  /** Waits until nothing is unsent, without sitting out the backoff. */
  async drained() {
    const unsent = () => {
      this.client.queue.sendNow();
      return this.queue.unsent;
    };
    await expect.poll(unsent, { interval: 10 }).toEqual([]);
  }
}
