import type { Config } from '../../config';

export function relyingPartyId({ PUBLIC_URL }: Config): string {
  return new URL(PUBLIC_URL).hostname;
}

/**
 * What a passkey's answer must name. The iOS app speaks as the bare domain, and the Android app as
 * the hash of the certificate that signed it.
 */
export function expectations(config: Config, challenge: string) {
  const expectedRPID = relyingPartyId(config);
  const ios = config.IOS_APP_ID ? [`https://${expectedRPID}`] : [];
  const android = config.ANDROID_CERT_SHA256.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return {
    expectedChallenge: challenge,
    expectedRPID,
    expectedOrigin: [new URL(config.PUBLIC_URL).origin, ...ios, ...android],
  };
}
