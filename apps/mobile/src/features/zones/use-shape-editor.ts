import type { Position } from '@fleet/domain/geo';
import type { ZoneGeometry } from '@fleet/domain/zone';
import { findCrossing } from '@fleet/domain/zone-crossing';
import {
  appendCorner,
  draftOf,
  emptyDraft,
  geometryOf,
  handleAt,
  handlesWithin,
  insertCorner,
  moveCorner,
  removeCorner,
  type Handle,
  type ZoneDraft,
} from '@fleet/domain/zone-draft';
import { useMemo, useState } from 'react';
import { metresPerPixel, type Viewport } from '../../map/camera';
import { size } from '../../ui/theme';

/** With more in view, a finger could not pick one. */
const maxHandles = 400;

/** One tap picks a corner up and the next puts it down, which works in gloves. */
export function useShapeEditor(saved: ZoneGeometry | undefined) {
  const [edits, setEdits] = useState<ZoneDraft[]>([]);
  const [picked, setPicked] = useState<Handle>();
  const [viewport, setViewport] = useState<Viewport>();

  const draft = useMemo(
    () => edits.at(-1) ?? (saved ? draftOf(saved) : emptyDraft),
    [edits, saved],
  );
  const geometry = useMemo(() => geometryOf(draft), [draft]);
  const crossing = useMemo(() => geometry && findCrossing(geometry, saved), [geometry, saved]);
  const inView = useMemo(
    () => (viewport ? handlesWithin(draft, viewport.bounds) : []),
    [draft, viewport],
  );
  const isCrowded = inView.length > maxHandles;
  const handles = isCrowded ? [] : inView;
  const isDrawing = !saved || !geometry;

  function edit(next: ZoneDraft, nextPicked?: Handle) {
    setEdits([...edits, next]);
    setPicked(nextPicked);
  }

  function tap(position: Position) {
    const reachM = viewport ? (metresPerPixel(position, viewport.zoom) * size.target) / 2 : 0;
    const handle = handleAt(handles, position, reachM);
    if (picked) edit(moveCorner(draft, picked, position));
    else if (handle?.kind === 'corner') setPicked(handle);
    else if (handle) edit(insertCorner(draft, handle, handle), handle);
    else if (isDrawing) edit(appendCorner(draft, position));
  }

  function nextStep() {
    if (picked) return 'move';
    if (isCrowded) return 'zoomIn';
    return isDrawing ? 'draw' : 'edit';
  }

  return {
    draft,
    geometry,
    crossing,
    handles,
    picked,
    nextStep: nextStep(),
    isEdited: edits.length > 0,
    setViewport,
    tap,
    removePicked: () => {
      if (picked) edit(removeCorner(draft, picked));
    },
    letGo: () => setPicked(undefined),
    undo: () => {
      setEdits(edits.slice(0, -1));
      setPicked(undefined);
    },
  } as const;
}

export type ShapeEditor = ReturnType<typeof useShapeEditor>;
