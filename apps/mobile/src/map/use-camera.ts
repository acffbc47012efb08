import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';
import {
  cameraFor,
  positionAt,
  viewportOf,
  type Camera,
  type MapTarget,
  type Padding,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './camera';

interface CameraOptions {
  initialView: MapTarget;
  padding?: Padding;
  onViewportChange?: (viewport: Viewport) => void;
}

const unmeasured: Size = { width: 0, height: 0 };

/** Where a map is sent, and where it now is. A target waits until the map has been measured. */
export function useCamera(size: Size | undefined, options: CameraOptions) {
  const { initialView, padding, onViewportChange } = options;
  const [waiting, setWaiting] = useState<{ target: MapTarget; padding?: Padding } | undefined>({
    target: initialView,
  });
  const [camera, setCamera] = useState<Camera>();
  const isInUse = useRef(false);
  const hasMoved = useRef(false);
  const [viewport] = useState(() =>
    createStore(() => viewportOf(cameraFor(initialView, unmeasured), unmeasured)),
  );

  if (waiting && size) {
    setCamera(cameraFor(waiting.target, size, waiting.padding ?? padding));
    setWaiting(undefined);
  }

  function onMove(now: Camera, byHand: boolean) {
    hasMoved.current = true;
    if (byHand) isInUse.current = true;
    viewport.setState(viewportOf(now, size ?? unmeasured));
  }

  function onMoveEnd(now: Camera, byHand: boolean) {
    onMove(now, byHand);
    onViewportChange?.(viewport.getState());
  }

  // Until the engine first reports, the map is taken to be where it was sent.
  const measure = useEffectEvent(() => {
    if (!camera || !size) return;
    viewport.setState(viewportOf(hasMoved.current ? viewport.getState() : camera, size));
    onViewportChange?.(viewport.getState());
  });
  useEffect(() => measure(), [size]);
  useEffect(() => {
    if (!hasMoved.current) measure();
  }, [camera]);

  return {
    camera,
    viewport,
    onMove,
    onMoveEnd,
    show: useCallback((target: MapTarget, cover?: Padding) => {
      isInUse.current = true;
      setWaiting({ target, padding: cover });
    }, []),
    suggest: (target: MapTarget) => {
      if (!isInUse.current) setWaiting({ target });
    },
    positionAt: (point: ScreenPoint) => positionAt(viewport.getState(), size ?? unmeasured, point),
  };
}
