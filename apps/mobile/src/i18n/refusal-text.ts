import type { RefusalCode, RefusalValues } from '@fleet/domain/refusal';
import { getI18n } from 'react-i18next';

export function refusalText({
  code,
  values,
}: {
  code: RefusalCode;
  values?: RefusalValues;
}): string {
  // `refuse` has already checked the values against the code, which the key's type cannot know.
  const key = ['refusals', code].join('.');
  return getI18n().t(key, { replace: values, defaultValue: code });
}
