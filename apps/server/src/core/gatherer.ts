/** Few enough that a turn never holds up the event loop. */
const idsPerTurn = 2000;

/** Runs one job at a time over a set of ids. Ids added while it runs form the next turn. */
export class Gatherer {
  private waiting = new Set<string>();
  private running?: Promise<void>;

  constructor(
    private readonly job: (ids: Set<string>) => Promise<void>,
    private readonly onFault: (error: unknown) => void,
  ) {}

  add(ids: Iterable<string>): void {
    for (const id of ids) this.waiting.add(id);
    if (this.waiting.size) this.running ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.running;
  }

  private async drain(): Promise<void> {
    while (this.waiting.size) {
      const ids = new Set<string>();
      for (const id of this.waiting) {
        this.waiting.delete(id);
        if (ids.add(id).size === idsPerTurn) break;
      }
      await this.job(ids).catch(this.onFault);
    }
    this.running = undefined;
  }
}
