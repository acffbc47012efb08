import type { Vehicle } from '@fleet/domain/vehicle';

const mostResults = 5;

/** Any part of a code finds it, since stickers wear. The closest matches come first. */
export function findByCode<V extends Pick<Vehicle, 'qrCode'>>(
  vehicles: readonly V[],
  typed: string,
): V[] {
  const part = typed.trim().toUpperCase();
  return vehicles
    .filter(({ qrCode }) => qrCode.includes(part))
    .sort(
      ({ qrCode: a }, { qrCode: b }) => a.indexOf(part) - b.indexOf(part) || a.length - b.length,
    )
    .slice(0, mostResults);
}
