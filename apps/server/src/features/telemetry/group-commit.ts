interface Waiter<Item, Outcome> {
  items: Item[];
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

/**
 * Writes one group at a time. Whatever arrives meanwhile forms the next group, so a quiet feed
 * waits for no timer and a busy one shares each commit.
 */
export class GroupCommit<Item, Outcome> {
  private waiters: Waiter<Item, Outcome>[] = [];
  private waitingItems = 0;
  private running?: Promise<void>;

  /** `write` gives one outcome for each item, in order. */
  constructor(
    private readonly write: (items: Item[]) => Promise<Outcome[]>,
    private readonly maxWaitingItems: number,
  ) {}

  get isFull(): boolean {
    return this.waitingItems >= this.maxWaitingItems;
  }

  /** Settles when the items' group has been written, or has failed. */
  add(items: Item[]): Promise<Outcome[]> {
    return new Promise((resolve, reject) => {
      this.waiters.push({ items, resolve, reject });
      this.waitingItems += items.length;
      this.running ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.running;
  }

  private async drain(): Promise<void> {
    while (this.waiters.length) {
      const group = this.waiters;
      this.waiters = [];
      this.waitingItems = 0;
      try {
        const outcomes = await this.write(group.flatMap(({ items }) => items));
        let next = 0;
        for (const waiter of group) {
          waiter.resolve(outcomes.slice(next, next + waiter.items.length));
          next += waiter.items.length;
        }
      } catch (error) {
        for (const waiter of group) waiter.reject(error);
      }
    }
    this.running = undefined;
  }
}
