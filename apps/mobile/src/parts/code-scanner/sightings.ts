const outOfViewMs = 2000;
const cameraStartMs = 1000;

/** A camera reports a code on every frame. This makes one scan of each time it comes into view. */
export class Sightings {
  /** Until when each code is taken to be still in view. */
  private readonly inViewUntil = new Map<string, number>();

  isNew(text: string, nowMs: number): boolean {
    for (const [seen, until] of this.inViewUntil) {
      if (until < nowMs) this.inViewUntil.delete(seen);
    }
    const isNew = !this.inViewUntil.has(text);
    this.inViewUntil.set(text, nowMs + outOfViewMs);
    return isNew;
  }

  /** Someone coming back from a vehicle's details is often still pointing at its sticker. */
  resume(nowMs: number): void {
    for (const seen of this.inViewUntil.keys()) {
      this.inViewUntil.set(seen, nowMs + cameraStartMs + outOfViewMs);
    }
  }
}
