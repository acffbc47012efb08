import type { RefusalCode, RefusalValues } from '@fleet/domain/refusal';
import type { QueueStorage } from '../../ports';
import type { Work } from '../actions/index';

/** The code names the vehicle once it has left the person's scope. Stored entries may lack it. */
export type NamedWork = Work & { qrCode?: string };

/** Written once, and never changed. */
export type Entry = NamedWork & { id: string; createdAt: number };

/** Why an entry is no longer sent, and waits for its author to resend or dismiss it. */
export type Hold =
  { why: 'setAside' } | { why: 'refused'; code: RefusalCode; values: RefusalValues };

export interface Progress {
  attempts: number;
  hold?: Hold;
}

export type QueuedAction = Entry & Progress & { key: string };

const positionDigits = 9;

/**
 * One person's queue on the device. Each entry has a key of its own, which starts with its
 * position, so no write can damage another entry or undo what another browser tab has written.
 */
export class QueueStore {
  private readonly entries: string;
  private readonly progress: string;

  constructor(
    private readonly storage: QueueStorage,
    staffId: string,
  ) {
    this.entries = `queue/v1/${staffId}/entry/`;
    this.progress = `queue/v1/${staffId}/progress/`;
  }

  list(): QueuedAction[] {
    return this.keys().flatMap((key) => {
      const entry = this.storage.get(this.entries + key);
      const progress = this.storage.get(this.progress + key) ?? '{"attempts":0}';
      return entry
        ? { ...(JSON.parse(entry) as Entry), ...(JSON.parse(progress) as Progress), key }
        : [];
    });
  }

  append(entry: Entry): void {
    const position = Number.parseInt(this.keys().at(-1) ?? '0', 10) + 1;
    const key = `${String(position).padStart(positionDigits, '0')}/${entry.id}`;
    this.storage.set(this.entries + key, JSON.stringify(entry));
  }

  /** Does nothing for an entry that has left meanwhile. */
  note({ key }: QueuedAction, change: (progress: Progress) => Progress): void {
    const current = this.list().find((action) => action.key === key);
    if (!current) return;
    const { attempts, hold } = change(current);
    this.storage.set(this.progress + key, JSON.stringify({ attempts, hold }));
  }

  remove({ key }: QueuedAction): void {
    this.storage.remove(this.entries + key);
    this.storage.remove(this.progress + key);
  }

  private keys(): string[] {
    return this.storage
      .keys()
      .filter((key) => key.startsWith(this.entries))
      .map((key) => key.slice(this.entries.length))
      .sort();
  }
}
