import type { Nearest } from '@fleet/domain/nearest';
import { useCallback, useState } from 'react';

/** `nearest` is what Nearest found, for as long as its vehicle stays selected. */
export function useNearest(selectedId: string | undefined, select: (id: string) => void) {
  const [found, setFound] = useState<Nearest>();
  const nearest = found?.vehicle.id === selectedId ? found : undefined;

  const [lastSelectedId, setLastSelectedId] = useState(selectedId);
  if (selectedId !== lastSelectedId) {
    setLastSelectedId(selectedId);
    setFound(nearest);
  }

  const selectNearest = useCallback(
    (answer: Nearest) => {
      setFound(answer);
      select(answer.vehicle.id);
    },
    [select],
  );
  return { nearest, selectNearest };
}
