import { hash } from 'node:crypto';
import { caseless } from '@fleet/domain/spelling';
import type { Zone } from '@fleet/domain/zone';
import { polygonsOf } from '@fleet/domain/zone-geometry';
import { mapInTurns } from '../../core/in-turns';
import { oneLine } from './readers/text';

type Shape = Pick<Zone, 'unitId' | 'geometry'> & { name?: string };

const nameKey = ({ unitId, name = '' }: Shape) => `${unitId} ${caseless(oneLine(name))}`;

const withKeys = <Each extends Shape>(zone: Each) => ({
  zone,
  name: nameKey(zone),
  shape: hash('sha256', JSON.stringify([zone.unitId, polygonsOf(zone.geometry)])),
});

/**
 * Says which stored zone each row stands for. Files have no ids of ours, and real ones repeat names,
 * so a row first takes a zone of its unit with its very shape. After that, it replaces a zone only
 * if they are the last two with their name.
 */
export async function pairZones<Row extends Shape>(rows: Row[], stored: Zone[]) {
  const wanted = await mapInTurns(rows, withKeys);
  const free = await mapInTurns(stored, withKeys);
  const twins = await mapInTurns(wanted, ({ zone, name, shape }) => {
    const index = free.findIndex((old) => old.shape === shape && (!zone.name || old.name === name));
    return index < 0 ? undefined : free.splice(index, 1)[0]?.zone;
  });
  const unpaired = wanted.filter((_, index) => !twins[index]);

  const namesInUse = new Set([...stored, ...rows].map(nameKey));
  let serial = 0;
  function unusedName(row: Row): string {
    while (namesInUse.has(nameKey({ ...row, name: `Zone ${++serial}` })));
    return `Zone ${serial}`;
  }

  return mapInTurns(wanted, ({ zone: row, name }, index) => {
    const twin = twins[index];
    if (twin) return { ...row, name: twin.name, before: twin, isUnchanged: true };
    const namesakes = free.filter((old) => old.name === name);
    const isPair =
      namesakes.length === 1 && unpaired.filter((each) => each.name === name).length === 1;
    const before = isPair ? namesakes[0]?.zone : undefined;
    return { ...row, name: row.name ?? unusedName(row), before, isUnchanged: false };
  });
}
