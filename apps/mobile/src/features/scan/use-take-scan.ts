import { maxCommandVehicles } from '@fleet/domain/command';
import { isRefusal, refuse } from '@fleet/domain/refusal';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../data/root';
import { useFindVehicle } from '../../data/use-find-vehicle';
import { refusalText } from '../../i18n/refusal-text';
import type { TakeText } from '../../parts/code-scanner/typed-code-sheet';
import { toast } from '../../ui/toast';
import type { ScanList } from './use-scan-list';

/** What a scan does: open the vehicle, or add it to the list. */
export function useTakeScan(list: ScanList): TakeText {
  const { t } = useTranslation();
  const router = useRouter();
  const { hapticTick } = usePorts();
  const findVehicle = useFindVehicle();

  // Neither a second code in the same frame nor a slow answer may open another screen.
  const mayOpen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      mayOpen.current = true;
      return () => {
        mayOpen.current = false;
      };
    }, []),
  );

  function open({ id }: Vehicle) {
    if (!mayOpen.current) return;
    mayOpen.current = false;
    hapticTick();
    router.push(`/vehicles/${id}`);
  }

  function add({ id, qrCode }: Vehicle) {
    const outcome = list.add(id);
    if (outcome === 'full') {
      return refusalText(refuse('tooManyForCommand', { limit: maxCommandVehicles }));
    }
    if (outcome === 'added') hapticTick();
    else toast.info(t('scan.list.duplicate', { code: qrCode }));
    return undefined;
  }

  return async (text) => {
    const found = await findVehicle(text);
    if (isRefusal(found)) return refusalText(found);
    if (list.mode === 'bulk') return add(found);
    open(found);
    return undefined;
  };
}
