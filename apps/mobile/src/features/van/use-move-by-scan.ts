import { checkMove, stateAfterMove, type Destination } from '@fleet/domain/custody';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { useEnqueue } from '../../data/queue';
import { usePorts } from '../../data/root';
import { useFindVehicle } from '../../data/use-find-vehicle';
import { useReports } from '../../data/use-reports';
import { refusalText } from '../../i18n/refusal-text';
import type { TakeText } from '../../parts/code-scanner/typed-code-sheet';

/** Each scan queues its own move, so a whole load needs no tap and no signal. */
export function useMoveByScan(to: Destination) {
  const { t } = useTranslation();
  const { hapticTick } = usePorts();
  const me = useMe();
  const enqueue = useEnqueue();
  const findVehicle = useFindVehicle();
  const { reports } = useReports({ status: 'unresolved', severity: 'high' });
  const [last, setLast] = useState<{ code: string; to: Destination }>();

  const takeScan: TakeText = async (text) => {
    const vehicle = await findVehicle(text);
    if (isRefusal(vehicle)) return refusalText(vehicle);
    const { id: vehicleId, qrCode: code } = vehicle;
    const after = stateAfterMove(vehicle, { to }, me.id);
    const isThere = after.status === vehicle.status && after.holderId === vehicle.holderId;

    if (!isThere) {
      // The server refuses it too, but by then the van may have driven on.
      const isUnsafe = to === 'street' && reports.some((report) => report.vehicleId === vehicleId);
      const refusal =
        checkMove(vehicle, { to }, me) ??
        (isUnsafe ? refuse('seriousReportOpen') : undefined) ??
        enqueue({ kind: 'vehicles.move', qrCode: code, body: { vehicleId, to } });
      if (refusal) return refusalText(refusal);
      hapticTick();
    }
    setLast({ code, to });
    return undefined;
  };

  return { takeScan, caption: last?.to === to ? t(`van.scan.done.${to}`, last) : undefined };
}
