import { useTranslation } from 'react-i18next';
import { useSwaps } from '../../data/use-swaps';
import { SwapRow } from '../../parts/swap-row';
import { Panel } from '../../ui/panel';

export function LastSwap({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const swaps = useSwaps(vehicleId).data ?? [];
  const [swap] = [...swaps].sort((a, b) => b.doneAt.localeCompare(a.doneAt));
  if (!swap) return null;
  return (
    <Panel flush>
      <SwapRow swap={swap} title={t('followUp.swap.title')} />
    </Panel>
  );
}
