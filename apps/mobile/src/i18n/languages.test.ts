import { refuse } from '@fleet/domain/refusal';
import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { en } from './en';
import { languageFor } from './languages';
import { refusalText } from './refusal-text';
import { tr } from './tr';

const textsOf = (catalogue, path = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : textsOf(value, `${path}${key}.`),
  );
const placeholdersIn = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

test('every Turkish text has the placeholders of its English one', () => {
  const turkish = new Map(textsOf(tr));
  for (const [key, english] of textsOf(en)) {
    const text = turkish.get(key) ?? turkish.get(key.replace(/_(one|other)$/, ''));
    expect(text && placeholdersIn(text), key).toEqual(placeholdersIn(english));
  }
});

test('no Turkish suffix hangs on a placeholder, since its vowels depend on the value', () => {
  expect(textsOf(tr).filter(([, text]) => /\}\}”?['’]?\p{Letter}/u.test(text))).toEqual([]);
});

test('counts and refusals are worded in Turkish', () => {
  const { t } = createI18n('tr');
  expect([0, 1, 2].map((count) => t('batches.add.save', { count }))).toEqual([
    'Araç seçin',
    '1 aracı ekle',
    '2 aracı ekle',
  ]);
  expect(t('van.handover.title', { count: 1 })).toBe('Bu aracı kim devralacak?');
  expect(refusalText(refuse('notInYourVan', { code: 'V1' }))).toBe('V1 kamyonetinizde değil.');
});

test.each([
  ['tr-TR en-GB', undefined, 'tr', 'tr-TR'],
  ['de-DE tr-CY', 'device', 'tr', 'tr-CY'],
  ['de-DE', undefined, 'en', 'de-DE'],
  ['tr-TR en-GB', 'en', 'en', 'en-GB'],
  ['en-US', 'tr', 'tr', 'tr'],
])('a device in %s with the choice %s speaks %s', (tags, choice, language, languageTag) => {
  const locales = tags
    .split(' ')
    .map((tag) => ({ languageTag: tag, languageCode: tag.slice(0, 2) }));
  expect(languageFor(locales, choice)).toEqual({ language, languageTag });
});
