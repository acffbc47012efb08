import type { App } from '@fleet/server/app';
import { signIn } from './crew';
import { people } from './people';

const fullRangesKm = { 'Glide 3': 35, 'Glide 4': 45, 'Glide 4 Max': 60, 'Metro E2': 80 };

/** An admin's everyday changes, which the audit log then shows. */
export async function administer(app: App): Promise<void> {
  const { api } = await signIn(app, people.ayse);
  for (const [name, fullRangeKm] of Object.entries(fullRangesKm)) {
    await api.vehicles.setModelRange({ name, fullRangeKm });
  }

  const sample = { iotDeviceId: 'iot-7000', type: 'scooter', model: 'Glide 3' } as const;
  const { id } = await api.vehicles.register({ ...sample, qrCode: 'TRAIL1' });
  await api.vehicles.correct({ id, qrCode: 'TRIAL1' });
  await api.vehicles.retire({ id });

  await api.staff.resetPasskeys({ id: (await signIn(app, people.jonas)).id });
}
