import { useUnits } from './organisation';

/** Lists the names of those of the units that the person can see. It is empty when there is none. */
export function useUnitNames() {
  const units = useUnits().data ?? [];
  return (ids: readonly (string | null)[]) =>
    units
      .filter(({ id }) => ids.includes(id))
      .map(({ name }) => name)
      .join(', ');
}
