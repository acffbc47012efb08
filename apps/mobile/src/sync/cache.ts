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

  /** Reads an entry for the last time in this run, and frees its memory. */
  take(key: string): unknown {
    const value = this.read(key);
    this.texts.delete(key);
    return value;
  }

  /** Never fails: a full cache costs only the next offline start. */
  async write(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    this.texts.set(key, text);
    await this.store(key, text);
  }

  /** For a large value that its owner holds anyway: no copy stays here. False if it was not stored. */
  writeForNextStart(key: string, value: unknown): Promise<boolean> {
    return this.store(key, JSON.stringify(value));
  }

  async remove(key: string): Promise<void> {
    if (!this.isOpen || !this.texts.delete(key)) return;
    await this.storage.remove(this.prefix + key).catch(console.warn);
  }

  /** A reply that arrives after sign-out must not reach the device. */
  close(): void {
    this.isOpen = false;
  }

  private async store(key: string, text: string): Promise<boolean> {
    if (!this.isOpen) return false;
    try {
      await this.storage.set(this.prefix + key, text);
      return true;
    } catch (error) {
      console.warn(error);
      return false;
    }
  }
}
