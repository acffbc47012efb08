import type { RefusalCode, RefusalValues } from '@fleet/domain/refusal';
import { getI18n } from 'react-i18next';

interface Worded {
  code: RefusalCode;
  values?: RefusalValues;
  /** The server's own wording, for a code that is newer than this app. */
  message?: string;
}

export function refusalText({ code, values = {}, message = '' }: Worded): string {
  const key: string = `refusals.${code}`;
  return getI18n().t(key, { replace: values, defaultValue: message });
}
