import { SettingsError, type Config } from '../config';
import { WebhookSigner } from '../core/webhook-signer';
import type { RiderPlatform } from '../ports';
import { postSigned } from './post-signed';

export function httpRiderPlatform(config: Config): RiderPlatform | undefined {
  const { RIDER_WEBHOOK_URL: url, RIDER_WEBHOOK_SECRET: secret } = config;
  if (!url) return undefined;
  // It never falls back on the IoT platform's secret, with which a holder could forge telemetry.
  if (!secret) throw new SettingsError('RIDER_WEBHOOK_URL needs a RIDER_WEBHOOK_SECRET.');

  const signer = new WebhookSigner([secret]);
  return {
    async tell({ id, ...event }) {
      const { ok, status } = await postSigned(url, signer, `msg_${id}`, JSON.stringify(event));
      if (!ok) throw new Error(`The rider platform answered ${status}`);
    },
  };
}
