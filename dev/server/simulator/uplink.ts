import { randomUUID } from 'node:crypto';
import type { Acknowledgement } from '@fleet/domain/telemetry-message';
import type { Position } from '@fleet/domain/geo';
import type { WebhookSigner } from '@fleet/server/core/webhook-signer';

interface Report extends Position {
  deviceId: string;
  ts: string;
  battery: number | null;
  speedKmh: number;
  locked: boolean;
  inRide: boolean;
}
export type Message = Report | Acknowledgement;

const messagesPerRequest = 5000;

/** The platform's side of `POST /telemetry`. A message waits here until the server has it. */
export class Uplink {
  private readonly waiting: Message[] = [];

  constructor(
    private readonly serverUrl: string,
    private readonly signer: WebhookSigner,
  ) {}

  readonly add = (message: Message): void => {
    this.waiting.push(message);
  };

  get hasFullRequest(): boolean {
    return this.waiting.length >= messagesPerRequest;
  }

  /** Only one may run at a time. */
  async flush(): Promise<void> {
    while (this.waiting.length > 0) {
      const messages = this.waiting.slice(0, messagesPerRequest);
      await this.post(JSON.stringify(messages));
      this.waiting.splice(0, messages.length);
    }
  }

  private async post(body: string): Promise<void> {
    const signature = this.signer.headersFor(`msg_${randomUUID()}`, body, new Date());
    const response = await fetch(`${this.serverUrl}/telemetry`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...signature },
      body,
    });
    const answer = await response.text();
    // 422 is final, as when the only sender is a device that nobody has registered.
    if (response.ok || response.status === 422) return;
    throw new Error(`POST /telemetry answered ${response.status}: ${answer}`);
  }
}
