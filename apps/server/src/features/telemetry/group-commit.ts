interface Request<Outcome> {
  outcomes: Outcome[];
  unwritten: number;
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

interface Entry<Item, Outcome> {
  item: Item;
  key: string;
  request: Request<Outcome>;
  index: number;
}

interface Job<Item, Outcome> {
  /** Items with one key are written in the order of their arrival. */
  keyOf(item: Item): string;
  /** Gives one outcome for each item, in order. */
  write(items: Item[]): Promise<Outcome[]>;
}

/** Side by side, so that Node and PostgreSQL work at once. Each takes a connection of the pool. */
const maxGroups = 4;
const maxGroupItems = 1000;
/** A transaction has a fixed cost, so a further group needs this many items for each that runs. */
const itemsToOverlap = 100;
/** About half a second of work. */
const maxWaitingItems = 25_000;

/**
 * Whatever arrives during a write forms the next group, so a quiet feed waits for no timer and a
 * busy one shares each commit. Groups that run at once have no key in common.
 */
export class GroupCommit<Item, Outcome> {
  private waiting: Entry<Item, Outcome>[] = [];
  private readonly running = new Set<Promise<void>>();
  private readonly busyKeys = new Set<string>();

  constructor(private readonly job: Job<Item, Outcome>) {}

  get isFull(): boolean {
    return this.waiting.length >= maxWaitingItems;
  }

  /** Settles when all the items have been written, or a group with one of them has failed. */
  add(items: Item[]): Promise<Outcome[]> {
    if (items.length === 0) return Promise.resolve([]);
    return new Promise((resolve, reject) => {
      const outcomes = new Array<Outcome>(items.length);
      const request = { outcomes, unwritten: items.length, resolve, reject };
      items.forEach((item, index) => {
        this.waiting.push({ item, key: this.job.keyOf(item), request, index });
      });
      this.startGroups();
    });
  }

  async idle(): Promise<void> {
    while (this.running.size) await Promise.all(this.running);
  }

  private startGroups(): void {
    while (this.running.size < maxGroups) {
      const group = this.takeMoreThan(this.running.size * itemsToOverlap);
      if (!group) return;
      for (const { key } of group) this.busyKeys.add(key);
      const written = this.write(group).then(() => {
        for (const { key } of group) this.busyKeys.delete(key);
        this.running.delete(written);
        this.startGroups();
      });
      this.running.add(written);
    }
  }

  /** From the head of the line. An item whose key is being written keeps its place. */
  private takeMoreThan(count: number) {
    if (this.waiting.length <= count) return undefined;
    const free: typeof this.waiting = [];
    const held: typeof this.waiting = [];
    for (const entry of this.waiting.slice(0, maxGroupItems)) {
      (this.busyKeys.has(entry.key) ? held : free).push(entry);
    }
    if (free.length <= count) return undefined;
    this.waiting.splice(0, maxGroupItems, ...held);
    return free;
  }

  private async write(group: Entry<Item, Outcome>[]): Promise<void> {
    try {
      const outcomes = await this.job.write(group.map(({ item }) => item));
      group.forEach(({ request, index }, n) => {
        request.outcomes[index] = outcomes[n] as Outcome;
        if (--request.unwritten === 0) request.resolve(request.outcomes);
      });
    } catch (error) {
      const failed = new Set(group.map(({ request }) => request));
      // The rest of a failed request would overtake this part, which is going to be sent again.
      this.waiting = this.waiting.filter(({ request }) => !failed.has(request));
      for (const request of failed) request.reject(error);
    }
  }
}
