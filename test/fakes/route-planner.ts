import type { RoutePlanner } from '@fleet/server/ports';

/** A routing provider that is down. While `stalling`, it does not even say so until `giveUp`. */
export class UnreachableRoutePlanner implements RoutePlanner {
  stalling = false;
  giveUp: (() => void) | undefined;

  async plan(): Promise<never> {
    if (this.stalling) await new Promise<void>((resolve) => (this.giveUp = resolve));
    throw new Error('The routing provider is unreachable');
  }
}
