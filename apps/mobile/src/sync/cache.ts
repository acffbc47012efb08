import type { CacheStorage } from '../ports';

/** Raise it when a cached shape changes. The old entries are then dropped and fetched again. */
const version = 2;

/** What one session keeps on the device. It is wiped when the session ends. */
export class Cache {
  private isOpen = true;

  private constructor(
    private readonly storage: CacheStorage,
    private readonly prefix: string,
    private readonly texts: Map<string, string>,
  ) {}

  /** Keys name their owner, as a browser tab may write once more after its person has left. */
  static async open(storage: CacheStorage, staffId: string): Promise<Cache> {
    const prefix = `${version}/${staffId}/`;
    const entries = await storage.entries().catch(() => []);
    const current = entries.filter(([key]) => key.startsWith(prefix));
    return new Cache(
      storage,
      prefix,
      new Map(current.map(([key, text]) => [key.slice(prefix.length), text])),
    );
  }

  keys(): string[] {
    return [...this.texts.keys()];
  }

  read(key: string): unknown {
    const text = this.texts.get(key);
    return text ? JSON.parse(text) : undefined;
  }

  /** Never fails: a full cache costs only the next offline start. */
  async write(key: string, value: unknown): Promise<void> {
    if (!this.isOpen) return;
    const text = JSON.stringify(value);
    this.texts.set(key, text);
    await this.storage.set(this.prefix + key, text).catch(console.warn);
  }

  async remove(key: string): Promise<void> {
    if (!this.isOpen || !this.texts.delete(key)) return;
    await this.storage.remove(this.prefix + key).catch(console.warn);
  }

  /** A reply that arrives after sign-out must not reach the device. */
  close(): void {
    this.isOpen = false;
  }
}
