import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import type { NewPasskey } from '@fleet/domain/sign-in';
import { useTranslation } from 'react-i18next';
import type { PasskeyOffer } from '../ports';
import { usePorts } from './root';

/** Has the device make the passkey that the server offered, and gives what to send back. */
export function useMakePasskey() {
  const { t } = useTranslation();
  const { passkeys } = usePorts();
  return async (offer: PasskeyOffer): Promise<NewPasskey | Refusal> => {
    const credential = await passkeys.create(offer);
    if (isRefusal(credential)) return credential;
    const name = passkeys.deviceName || t('profile.passkeys.unnamed');
    return { challenge: offer.challenge, name, credential };
  };
}
