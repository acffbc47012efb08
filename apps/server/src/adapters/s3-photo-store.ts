import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { SettingsError, type Config } from '../config';
import type { PhotoStore } from '../ports';
import { photoPath } from './disk-photo-store';

const replyWithinMs = 8000;

/** Laid out like the photo folder, so that a plain copy moves a fleet from one to the other. */
export function s3PhotoStore(bucketUrl: string, config: Config): PhotoStore {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  if (!accessKeyId || !secretAccessKey) {
    throw new SettingsError('S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  const region = config.S3_REGION;
  const s3 = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 0 });

  async function call(method: 'GET' | 'PUT' | 'DELETE', storageId: string, jpeg?: Buffer) {
    const response = await s3.fetch(`${bucketUrl.replace(/\/$/, '')}/${photoPath(storageId)}`, {
      method,
      body: jpeg && new Uint8Array(jpeg),
      headers: jpeg && {
        'content-type': 'image/jpeg',
        'x-amz-content-sha256': hash('sha256', jpeg),
      },
      redirect: 'manual',
      signal: AbortSignal.timeout(replyWithinMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok || (method === 'DELETE' && body.includes('NoSuchKey'))) return body;
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? response.statusText;
    throw new Error(`The photo bucket answered ${method} with ${response.status} ${code}`);
  }

  return {
    async put(storageId, jpeg) {
      await call('PUT', storageId, jpeg);
    },
    get: (storageId) => call('GET', storageId),
    async remove(storageId) {
      await call('DELETE', storageId);
    },
  };
}
