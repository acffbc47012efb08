import { useEffect } from 'react';
import { useClient } from '../data/root';
import { refusalText } from '../i18n/refusal-text';
import { toast } from '../ui/toast';

/** Shows the server's word on queued work, on whatever screen the person has reached by then. */
export function useQueueToasts(): void {
  const { queue, fleet } = useClient();
  useEffect(
    () =>
      queue.state.subscribe(({ news }, before) => {
        if (!news || news === before.news) return;
        const code = fleet.get(news.action.body.vehicleId)?.qrCode ?? news.action.qrCode;
        const text = [code, refusalText(news.refusal)].filter(Boolean).join(': ');
        toast[news.isAccepted ? 'info' : 'error'](text);
      }),
    [queue, fleet],
  );
}
