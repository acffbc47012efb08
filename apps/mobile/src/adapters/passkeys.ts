import { refuse } from '@fleet/domain/refusal';
import { modelName, osName } from 'expo-device';
import { create, get } from 'react-native-passkeys';
import type { Passkeys } from '../ports';

// Browsers throw a DOMException with a name. iOS and Android give only a code and a sentence.
const dismissed = /NotAllowed|Abort|cancel|NoCredentials/i;
const duplicate = /InvalidState|error 1006/;

function says(pattern: RegExp, error: unknown): boolean {
  const { code = '' } = error as { code?: string | number };
  return pattern.test(`${code} ${String(error)}`);
}

/** The library speaks to AuthenticationServices, Credential Manager and the browser's WebAuthn. */
export const passkeys: Passkeys = {
  deviceName: [modelName, osName].filter(Boolean).join(' · '),

  async create(options) {
    try {
      return (await create(options)) ?? refuse('passkeyNotMade');
    } catch (error) {
      if (says(duplicate, error)) return refuse('passkeyAlreadyHere');
      return refuse(says(dismissed, error) ? 'passkeyNotMade' : 'passkeysUnavailable');
    }
  },

  async get(options) {
    try {
      return (await get(options)) ?? refuse('passkeyCancelled');
    } catch (error) {
      return refuse(says(dismissed, error) ? 'passkeyCancelled' : 'passkeysUnavailable');
    }
  },
};
