/** Runs with the real time, and can be pushed ahead of it. */
export class FakeClock {
  private aheadMs = 0;

  now() {
    return new Date(Date.now() + this.aheadMs);
  }

  advance({ hours = 0, minutes = 0, seconds = 0 }) {
    this.aheadMs += ((hours * 60 + minutes) * 60 + seconds) * 1000;
  }
}
