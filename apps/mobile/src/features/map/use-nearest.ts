import { nearestVehicle, type Nearest, type NearestQuestion } from '@fleet/domain/nearest';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import type { Client } from '../../sync/client';
import { withinMs } from '../../sync/patience';
import { toast } from '../../ui/toast';

/** On a weak signal, an answer from the cache beats a longer wait. */
const patienceMs = 2500;

/** The server's positions are fresher than the cache's, which lag a minute outside the viewport. */
async function findNearest(
  { api, connection, fleet, queue }: Client,
  question: NearestQuestion,
): Promise<Nearest | null> {
  const fromCache = () => nearestVehicle(fleet.all(), question, Date.now());
  // The server would offer the very vehicle that the person has just served.
  const hasUnsentWork = queue.state.getState().unsent.length > 0;
  if (hasUnsentWork || connection.state.getState().status === 'offline') return fromCache();

  try {
    const nearest = await withinMs(patienceMs, (signal) =>
      api.vehicles.nearest.query(question, { signal }),
    );
    if (nearest) fleet.refresh([nearest.vehicle]);
    return nearest;
  } catch {
    return fromCache();
  }
}

/** `found` is the answer for as long as its vehicle stays selected. */
export function useNearest(selectedId: string | undefined, select: (id: string) => void) {
  const { t } = useTranslation();
  const client = useClient();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: (question: NearestQuestion) => findNearest(client, question),
    onSuccess: (nearest) => {
      if (nearest) select(nearest.vehicle.id);
      else toast.info(t('map.empty.nothingNear'));
    },
  });

  const found = data && data.vehicle.id === selectedId ? data : undefined;
  const forgetOldAnswer = useEffectEvent(() => {
    if (data && !found) reset();
  });
  useEffect(() => forgetOldAnswer(), [selectedId]);

  return { found, isPending, find: mutate };
}
