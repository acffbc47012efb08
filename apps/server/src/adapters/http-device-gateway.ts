import { hash } from 'node:crypto';
import { refuse } from '@fleet/domain/refusal';
import type { Config } from '../config';
import { WebhookSigner } from '../core/webhook-signer';
import type { DeviceGateway } from '../ports';
import { postSigned } from './post-signed';

const isTemporary = (status: number) => status >= 500 || status === 408 || status === 429;

export function httpDeviceGateway({ IOT_COMMAND_URL, TELEMETRY_SECRET }: Config): DeviceGateway {
  const signer = new WebhookSigner(TELEMETRY_SECRET);
  return {
    async send(command) {
      if (!IOT_COMMAND_URL) return refuse('platformNotSetUp');
      const body = JSON.stringify(command);
      const id = `msg_${hash('sha256', body, 'base64url')}`;
      const { ok, status } = await postSigned(IOT_COMMAND_URL, signer, id, body);
      if (isTemporary(status)) throw new Error(`The IoT platform answered ${status}`);
      return ok ? undefined : refuse('platformRefused', { status });
    },
  };
}
