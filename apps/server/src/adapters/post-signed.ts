import type { WebhookSigner } from '../core/webhook-signer';

const replyWithinMs = 5000;

/** Give the same id on every try, so that the receiver can drop a repeat. */
export async function postSigned(url: string, signer: WebhookSigner, id: string, body: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...signer.headersFor(id, body, new Date()) },
    body,
    // What is signed goes to the configured address and nowhere else.
    redirect: 'manual',
    signal: AbortSignal.timeout(replyWithinMs),
  });
  await response.body?.cancel();
  return { ok: response.ok, status: response.status };
}
