import { createContext, use } from 'react';
import type { createFormatters } from './formatters';

export type Format = ReturnType<typeof createFormatters>;

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs an I18nProvider above it');
  return format;
}
