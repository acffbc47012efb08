import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { MapImage } from '../engine/engine';

const queryKey = ['pinImages'];
const noImages: MapImage[] = [];

/**
 * Drawing the pins' bitmaps would hold up each map, so they are kept as an answer is, also for the
 * next start. Those of an earlier start are stale: the app may have been updated since.
 */
export function usePinImages() {
  const queryClient = useQueryClient();
  const read = () => queryClient.getQueryState<MapImage[]>(queryKey);
  const [kept, setKept] = useState(read);
  return {
    images: kept?.data ?? noImages,
    areStale: kept?.isInvalidated ?? false,
    keep: (images: MapImage[]) => {
      queryClient.setQueryData(queryKey, images);
      setKept(read());
    },
  };
}
