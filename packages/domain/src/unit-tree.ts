import type { Unit } from './unit';

type Node = Pick<Unit, 'id' | 'parentUnitId'>;

/** Each unit followed by its descendants. A unit whose parent is not in the list is a root. */
export function inTreeOrder<T extends Node>(units: T[]): (T & { depth: number })[] {
  const childrenOf = new Map(units.map(({ id }) => [id, [] as T[]]));
  const roots: T[] = [];
  for (const unit of units) (childrenOf.get(unit.parentUnitId ?? '') ?? roots).push(unit);

  const walk = (siblings: T[], depth: number): (T & { depth: number })[] =>
    siblings.flatMap((unit) => [
      { ...unit, depth },
      ...walk(childrenOf.get(unit.id) ?? [], depth + 1),
    ]);
  return walk(roots, 0);
}

/** The unit and all below it: the places that it cannot be moved to. */
export function branchIds(units: Node[], unitId: string): Set<string> {
  const branch = new Set([unitId]);
  // A set's iterator also visits what is added on the way.
  for (const parentId of branch) {
    for (const unit of units) if (unit.parentUnitId === parentId) branch.add(unit.id);
  }
  return branch;
}
