import type { CameraPermission } from '@fleet/mobile/src/ports';
import { usePhoneState } from '../phone-state';
import { real } from '../real';

function answer(question: keyof CameraPermission): Promise<boolean> {
  const { camera } = usePhoneState.getState();
  return camera === 'real'
    ? real.cameraPermission[question]()
    : Promise.resolve(camera !== 'denied');
}

export const cameraPermission: CameraPermission = {
  isGranted: () => answer('isGranted'),
  request: () => answer('request'),
};
