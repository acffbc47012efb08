import type { ReportCategory } from '@fleet/domain/report';
import { File, Paths } from 'expo-file-system';
import { real } from '../real';

/** A file in the cache, as a phone's camera gives. Its compressor cannot read SVG. */
export async function shotOf(part: ReportCategory): Promise<string> {
  const url = `${real.network.serverUrl}/dev/photos/${part}.jpg`;
  return (await File.downloadFileAsync(url, new File(Paths.cache, `${real.newId()}.jpg`))).uri;
}
