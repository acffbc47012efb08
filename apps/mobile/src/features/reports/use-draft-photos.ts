import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useEffect, useRef } from 'react';
import { useClient } from '../../data/root';
import type { Client } from '../../sync/client';

/** Longer than a session, so no form in another browser tab can still hold such a photo. */
const abandonedAfterMs = hoursToMilliseconds(24);

/** Returns the function that keeps a shot. As the form closes, what no report took is deleted. */
export function useDraftPhotos(): (shotUri: string) => Promise<string> {
  const client = useClient();
  const taken = useRef<string[]>([]);

  useEffect(() => {
    const photoIds = taken.current;
    return () => void removeUnqueued(client, photoIds).catch(console.warn);
  }, [client]);

  return async (shotUri) => {
    const photoId = client.ports.newId();
    await client.ports.photoFiles.keep(client.session.me.id, photoId, shotUri);
    taken.current.push(photoId);
    return photoId;
  };
}

/** It also takes the photos of any form that the app died under. */
async function removeUnqueued({ ports: { photoFiles }, queue, session }: Client, taken: string[]) {
  const abandoned = await photoFiles.keptBefore(session.me.id, Date.now() - abandonedAfterMs);
  const { unsent, needsAttention } = queue.state.getState();
  const queued = [...unsent, ...needsAttention].flatMap(({ kind, body }) =>
    kind === 'reports.create' ? body.photoIds : [],
  );
  for (const photoId of [...taken, ...abandoned]) {
    if (!queued.includes(photoId)) await photoFiles.remove(session.me.id, photoId);
  }
}
