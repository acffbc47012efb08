import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** As hard to compress as gravel at night. */
export const grainyImage = (width: number, height: number) =>
  sharp({
    create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 50 } },
  });

export const testPhoto = () => plainImage().jpeg().toBuffer();

export function fetchPhoto(server, person, path: string, { headers = {}, ...init } = {}) {
  return fetch(`${server.url}/photos/${path}`, {
    ...init,
    headers: { authorization: `Bearer ${person.token}`, ...headers },
  });
}

export function putPhoto(server, person, id: string, body) {
  const headers = { 'content-type': 'image/jpeg' };
  return fetchPhoto(server, person, id, { method: 'PUT', headers, body });
}

export async function uploadedPhotos(server, person, count = 1): Promise<string[]> {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (const id of ids) await putPhoto(server, person, id, await testPhoto());
  return ids;
}

/** Files a high-severity brake report with one photo, unless the fields say otherwise. */
export async function fileReport(server, person, vehicle, fields = {}) {
  const { report } = await person.api.reports.create.mutate({
    actionId: randomUUID(),
    ageMs: 0,
    vehicleId: vehicle.id,
    category: 'brake',
    severity: 'high',
    photoIds: fields.photoIds ?? (await uploadedPhotos(server, person)),
    ...fields,
  });
  return report;
}
