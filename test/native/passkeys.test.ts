import { passkeys } from '@fleet/mobile/src/adapters/passkeys';
import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { native } from './support/device';

const { ReactNativePasskeys: system } = native;

test.each(['create', 'get'])('%s passes the challenge on, and the answer back', async (call) => {
  const credential = { id: 'aWQ', rawId: 'aWQ', response: { clientDataJSON: 'e30' } };
  system[call].mockResolvedValueOnce(credential);
  expect(await passkeys[call]({ challenge: 'YWJj' })).toMatchObject(credential);
  expect(system[call]).toHaveBeenCalledWith({ challenge: 'YWJj' });
});

const appleError = (number) =>
  `(com.apple.AuthenticationServices.AuthorizationError error ${number}.)`;

/** As the library's Swift and Kotlin reject. */
const failures = Platform.select({
  ios: [
    ['create', 'ERR_USER_CANCELLED', appleError(1001), 'passkeyNotMade'],
    ['create', 'ERR_UNKNOWN', appleError(1006), 'passkeyAlreadyHere'],
    ['create', 'ERR_BIOMETRIC', 'Biometrics must be enabled', 'passkeysUnavailable'],
    ['get', 'ERR_USER_CANCELLED', appleError(1001), 'passkeyCancelled'],
    ['get', 'ERR_PASSKEY_REQUEST_FAILED', appleError(1004), 'passkeysUnavailable'],
  ],
  android: [
    ['create', 'Passkey Create', 'UserCancelled', 'passkeyNotMade'],
    ['create', 'Passkey Create', 'DomError: InvalidStateError - Excluded', 'passkeyAlreadyHere'],
    ['create', 'Passkey Create', 'NotConfigured', 'passkeysUnavailable'],
    ['get', 'Passkey Get', 'UserCancelled', 'passkeyCancelled'],
    ['get', 'Passkey Get', 'NoCredentials', 'passkeyCancelled'],
    ['get', 'Passkey Get', 'DomError: SecurityError - Not validated', 'passkeysUnavailable'],
  ],
});

test.each(failures)('%s failing with %s: %s means %s', async (call, code, message, refusal) => {
  system[call].mockRejectedValueOnce(Object.assign(new Error(message), { code }));
  expect(await passkeys[call]({ challenge: 'YWJj' })).toMatchObject({ code: refusal });
});
