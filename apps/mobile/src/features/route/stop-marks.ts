import type { Position } from '@fleet/domain/geo';
import { project } from '../../map/camera';

interface Stop extends Position {
  order: number;
}

/** Stops in the order of driving, which share the place of the first. */
export type Mark<Each = Stop> = [Each, ...Each[]];

export const markSizes = { next: 34, later: 26 };
const signWidth = 8;
export const markPadding = 6;

/** "4", "4–6", or "4 +2" where the others do not follow at once. */
export function markText([first, ...others]: Mark): string {
  const number = first.order + 1;
  if (others.length === 0) return `${number}`;
  const isRun = others.every(({ order }, index) => order === number + index);
  return isRun ? `${number}–${number + others.length}` : `${number} +${others.length}`;
}

/** Joins the stops that would cover each other at this zoom. */
export function marksOf<Each extends Stop>(stops: Each[], zoom: number): Mark<Each>[] {
  function boxOf(mark: Mark) {
    const height = mark[0] === stops[0] ? markSizes.next : markSizes.later;
    const width = Math.max(height, markText(mark).length * signWidth + 2 * markPadding);
    return { ...project(mark[0], zoom), width, height };
  }

  function overlap(one: Mark, other: Mark) {
    const [a, b] = [boxOf(one), boxOf(other)];
    return (
      2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height
    );
  }

  function place(marks: Mark<Each>[], mark: Mark<Each>): Mark<Each>[] {
    const covered = marks.find((other) => overlap(mark, other));
    if (!covered) return [...marks, mark];
    const joined: Mark<Each> = [...covered, ...mark];
    joined.sort((a, b) => a.order - b.order);
    // It has grown, and may now reach another.
    const others = marks.filter((other) => other !== covered);
    return place(others, joined);
  }

  return stops.reduce<Mark<Each>[]>((marks, stop) => place(marks, [stop]), []);
}
