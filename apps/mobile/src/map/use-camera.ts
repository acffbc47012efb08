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
  const isInFlight = useRef(false);
  const [viewport] = useState(() =>
    createStore(() => viewportOf(cameraFor(initialView, unmeasured), unmeasured)),
  );

  if (waiting && size) {
    setCamera(cameraFor(waiting.target, size, waiting.padding ?? padding));
    setWaiting(undefined);
  }

  function onMove(now: Camera, byHand: boolean) {
    if (byHand) isInUse.current = true;
    if (byHand || !isInFlight.current) viewport.setState(viewportOf(now, size ?? unmeasured));
  }

  function onMoveEnd(now: Camera, byHand: boolean) {
    isInFlight.current = false;
    onMove(now, byHand);
    onViewportChange?.(viewport.getState());
  }

  // A map in flight counts as being at its goal, so that its pins are grouped once, and in time.
  const onSent = useEffectEvent(() => {
    if (camera && size) viewport.setState(viewportOf(camera, size));
    isInFlight.current = true;
  });
  useEffect(() => onSent(), [camera]);

  const onMeasured = useEffectEvent(() => {
    if (camera) onMoveEnd(viewport.getState(), false);
  });
  useEffect(() => onMeasured(), [size]);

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
