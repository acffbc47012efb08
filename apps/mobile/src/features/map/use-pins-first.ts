import { useEffect, useState } from 'react';

/** The map counts as drawn only with its streets, which a weak signal can hold up for long. */
const longestWaitMs = 2000;

/** Zones can be megabytes, so they and the list wait until the map has been drawn with its pins. */
export function usePinsFirst() {
  const [arePinsUp, setArePinsUp] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArePinsUp(true), longestWaitMs);
    return () => clearTimeout(timer);
  }, []);
  return { arePinsUp, onDrawn: () => setArePinsUp(true) };
}
