import { hash } from 'node:crypto';
import { refuse } from '@fleet/domain/refusal';
import type { Config } from '../config';
import { WebhookSigner } from '../core/webhook-signer';
import type { DeviceGateway } from '../ports';

const replyWithinMs = 5000;

const isTemporary = (status: number) => status >= 500 || status === 408 || status === 429;

export function httpDeviceGateway({ IOT_COMMAND_URL, TELEMETRY_SECRET }: Config): DeviceGateway {
  const signer = new WebhookSigner(TELEMETRY_SECRET);
  return {
    async send(command) {
      if (!IOT_COMMAND_URL) return refuse('platformNotSetUp');
      const body = JSON.stringify(command);
      // The same on every try, so that the platform can drop a repeat.
      const id = `msg_${hash('sha256', body, 'base64url')}`;
      const response = await fetch(IOT_COMMAND_URL, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...signer.headersFor(id, body, new Date()) },
        body,
        // A signed unlock goes to the configured address and nowhere else.
        redirect: 'manual',
        signal: AbortSignal.timeout(replyWithinMs),
      });
      await response.body?.cancel();

      const { ok, status } = response;
      if (isTemporary(status)) throw new Error(`The IoT platform answered ${status}`);
      return ok ? undefined : refuse('platformRefused', { status });
    },
  };
}
