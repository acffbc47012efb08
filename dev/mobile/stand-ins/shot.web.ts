import { scooterPicture } from '@fleet/dev-server/city/scooter-picture';
import type * as native from './shot';

export const shotOf: typeof native.shotOf = (part) =>
  Promise.resolve(`data:image/svg+xml,${encodeURIComponent(scooterPicture(part, 'closeUp'))}`);
