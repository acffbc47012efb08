import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string) => createHash('sha256').update(data).digest();
const encoded = (bytes: Uint8Array | string) => Buffer.from(bytes).toString('base64url');
const flags = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

/** One passkey in software, which answers as WebAuthn says a device does. */
export class Authenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly id = randomBytes(16);

  constructor(public origin = 'http://localhost') {}

  create(
    { challenge, rp: { id: rpId = '' } }: { challenge: string; rp: { id?: string } },
    name = 'Test phone',
  ) {
    const { x = '', y = '' } = this.keys.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Buffer>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authData = Buffer.concat([
      header(rpId, flags.present | flags.verified | flags.hasCredential, 0),
      Buffer.alloc(16),
      Buffer.of(0, this.id.length),
      this.id,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map(
      Object.entries({ fmt: 'none', attStmt: new Map<string, never>(), authData }),
    );
    const credential = this.credential({
      clientDataJSON: encoded(this.clientData('webauthn.create', challenge)),
      attestationObject: encoded(isoCBOR.encode(attestation)),
    });
    return { challenge, name, credential };
  }

  /** Passkeys that are synced between devices always give a counter of 0. */
  get(
    { challenge, rpId = '' }: { challenge: string; rpId?: string },
    { counter = 0, verified = true } = {},
  ) {
    const authData = header(rpId, flags.present | (verified ? flags.verified : 0), counter);
    const clientData = this.clientData('webauthn.get', challenge);
    const signed = Buffer.concat([authData, sha256(clientData)]);
    const credential = this.credential({
      clientDataJSON: encoded(clientData),
      authenticatorData: encoded(authData),
      signature: encoded(sign('sha256', signed, this.keys.privateKey)),
    });
    return { challenge, credential };
  }

  private clientData(type: string, challenge: string) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  private credential<Response>(response: Response) {
    return { id: encoded(this.id), rawId: encoded(this.id), type: 'public-key' as const, response };
  }
}

function header(rpId: string, flagBits: number, counter: number) {
  const bytes = Buffer.concat([sha256(rpId), Buffer.of(flagBits, 0, 0, 0, 0)]);
  bytes.writeUInt32BE(counter, 33);
  return bytes;
}
