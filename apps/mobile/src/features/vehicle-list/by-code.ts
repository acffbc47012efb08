import { at } from '@fleet/domain/at';
import type { Vehicle } from '@fleet/domain/vehicle';

/** For a fleet that is sorted again every second. It starts from the last order, which takes one pass. */
export function sorterByCode() {
  let order: number[] = [];
  return <V extends Pick<Vehicle, 'qrCode'>>(vehicles: readonly V[]): V[] => {
    if (order.length !== vehicles.length) order = [...vehicles.keys()];
    order.sort((a, b) => (at(vehicles, a).qrCode < at(vehicles, b).qrCode ? -1 : 1));
    return order.map((place) => at(vehicles, place));
  };
}
