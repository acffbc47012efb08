import { join } from 'node:path';
import type { Config } from '../config';
import type { Database } from '../db/connect';
import type { Ports } from '../ports';
import { addressTableGeocoder } from './address-table-geocoder';
import { httpDeviceGateway } from './http-device-gateway';
import { diskPhotoStore } from './disk-photo-store';
import { httpRiderPlatform } from './http-rider-platform';
import { liveNotifier } from './live-notifier';
import { roadRoutePlanner } from './road-route-planner';
import { s3PhotoStore } from './s3-photo-store';
import { smtpMailer } from './smtp-mailer';
import { threadShiftSplitter } from './thread-shift-splitter';

export function realPorts(config: Config, db: Database): Ports {
  return {
    clock: { now: () => new Date() },
    mailer: smtpMailer(config),
    notifier: liveNotifier(db),
    deviceGateway: httpDeviceGateway(config),
    riderPlatform: httpRiderPlatform(config),
    routePlanner: roadRoutePlanner(config.DATA_DIR),
    shiftSplitter: threadShiftSplitter(),
    geocoder: addressTableGeocoder(db),
    photoStore: config.S3_URL
      ? s3PhotoStore(config.S3_URL, config)
      : diskPhotoStore(join(config.DATA_DIR, 'photos')),
  };
}
