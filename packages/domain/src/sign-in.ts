import { z } from 'zod';
import { email, name } from './fields';

export const codeDigits = 8;
export const codeMinutes = 10;

export const emailSchema = z.object({ email });

export const codeSchema = z.object({
  /** Spaces and dashes come along when a code is copied from an e-mail. */
  code: z
    .string()
    .max(40, 'malformedCode')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${codeDigits}}$`), 'malformedCode'),
});

export const codeProofSchema = emailSchema.extend(codeSchema.shape);
export type CodeProof = z.infer<typeof codeProofSchema>;

const base64Url = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+={0,2}$/);

const credential = z.object({
  id: base64Url(1400),
  rawId: base64Url(1400),
  type: z.literal('public-key'),
});

/** An authenticator's answer to a challenge to make a passkey, in WebAuthn's JSON form. */
export const newPasskeySchema = z.object({
  challenge: base64Url(100),
  /** What the person will know it by in their list, such as "Pixel 8". */
  name,
  credential: credential.extend({
    response: z.object({ clientDataJSON: base64Url(4000), attestationObject: base64Url(30_000) }),
  }),
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

/** An authenticator's answer to a challenge to sign in. */
export const passkeyProofSchema = z.object({
  challenge: base64Url(100),
  credential: credential.extend({
    response: z.object({
      clientDataJSON: base64Url(4000),
      authenticatorData: base64Url(4000),
      signature: base64Url(4000),
    }),
  }),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;
