import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** A file where the camera, the compressor and the picker leave theirs. */
export function cachedFile(sizeBytes: number) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(new Uint8Array(sizeBytes));
  return file;
}
