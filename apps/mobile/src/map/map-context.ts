import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import type { MapTarget, Viewport } from './camera';
import type { PressTarget } from './press-targets';

/** What a layer knows of the map that it is drawn on. */
interface EnclosingMap {
  /** Changes on every frame of a move by hand, so select from it coarsely. */
  viewport: StoreApi<Viewport>;
  pressTargets: Set<PressTarget>;
  hasPinImages: boolean;
  show: (target: MapTarget) => void;
}

export const MapContext = createContext<EnclosingMap | null>(null);

export function useEnclosingMap(): EnclosingMap {
  const map = use(MapContext);
  if (!map) throw new Error('A map layer must be inside a MapView');
  return map;
}
