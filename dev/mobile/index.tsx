import { foregroundDutyTracker } from '@fleet/mobile/src/adapters/foreground-duty-tracker';
import { start } from '@fleet/mobile/src/start';
import { DevTab } from './panel/dev-tab';
import { real } from './real';
import { cameraPermission } from './stand-ins/camera-permission';
import { DemoPeople } from './stand-ins/demo-people';
import { locator } from './stand-ins/locator';
import { network } from './stand-ins/network';
import { PhotoCamera } from './stand-ins/photo-camera';
import { Scanner } from './stand-ins/scanner';

start({
  ...real,
  network,
  locator,
  dutyTracker: foregroundDutyTracker(locator),
  cameraPermission,
  Scanner,
  PhotoCamera,
  ExtraSignIn: DemoPeople,
  Overlay: DevTab,
});
