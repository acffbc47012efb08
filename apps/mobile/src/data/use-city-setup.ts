import { useSyncExternalStore } from 'react';
import { useIsFleetLoaded } from './fleet';
import { useStaff, useUnits, useZones } from './organisation';
import { useClient } from './root';

/** How far an admin has got with an empty install. Undefined until all of it is known. */
export function useCitySetup() {
  const { fleet } = useClient();
  const units = useUnits().data;
  const zones = useZones().data;
  const staff = useStaff().data;
  const isFleetLoaded = useIsFleetLoaded();
  const hasVehicles = useSyncExternalStore(fleet.subscribe, () => fleet.all().length > 0);
  const hasReports = useSyncExternalStore(fleet.subscribe, () =>
    fleet.all().some(({ lastTelemetryAt }) => lastTelemetryAt !== null),
  );
  if (!units || !zones || !staff || !isFleetLoaded) return undefined;

  const steps = [
    { name: 'unit', href: '/units', isDone: units.length > 0 },
    { name: 'zone', href: '/zones/new', isDone: zones.length > 0 },
    { name: 'vehicles', href: '/admin/vehicles/new', isDone: hasVehicles },
    { name: 'staff', href: '/admin/staff', isDone: staff.length > 1 },
    { name: 'telemetry', href: '/admin/vehicles?tab=devices', isDone: hasReports },
  ] as const;
  return {
    steps,
    next: steps.find(({ isDone }) => !isDone),
    progress: { done: steps.filter(({ isDone }) => isDone).length, total: steps.length },
  };
}
