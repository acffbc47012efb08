import { refuse } from '@fleet/domain/refusal';
import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { refusalText } from './refusal-text';

const { t } = createI18n(['xx', 'en']);
const formatIn = (languageTag, more = {}) =>
  createFormatters(t, { languageTag, usesMiles: false, uses24HourClock: null, ...more });
const british = formatIn('en-GB');

test('a distance changes its unit where rounding reaches a thousand', () => {
  expect([0, 42.4, 803, 994, 996, 1234].map(british.distance)).toEqual([
    '0\u00a0m',
    '42\u00a0m',
    '800\u00a0m',
    '990\u00a0m',
    '1\u00a0km',
    '1.2\u00a0km',
  ]);
});

test('a duration never shows sixty of the smaller unit', () => {
  expect([59.4, 59.6, 3590, 3900].map(british.duration)).toEqual([
    '59\u00a0s',
    '1\u00a0min',
    '1\u00a0h',
    '1\u00a0h 5\u00a0min',
  ]);
});

test('a moment ahead of a slow clock is "just now"', () => {
  const ago = (minutes) => british.ago(0, minutes * 60_000);
  expect([-3, 0.9, 59, 60, 1440, 4400].map(ago)).toEqual([
    'just now',
    'just now',
    '59\u00a0min ago',
    '1\u00a0h ago',
    '1\u00a0day ago',
    '3\u00a0days ago',
  ]);
});

test("numbers, lengths and the clock follow the phone's settings", () => {
  const evening = new Date(2026, 4, 4, 21, 5);
  expect(british.time(new Date(2026, 4, 4, 0, 5))).toBe('00:05');
  expect(formatIn('tr-TR').percent(57)).toBe('%57');
  expect(formatIn('de-DE').distance(1234)).toBe('1,2\u00a0km');
  expect([30, 2414].map(formatIn('en-US', { usesMiles: true }).distance)).toEqual([
    '98\u00a0ft',
    '1.5\u00a0mi',
  ]);
  expect(formatIn('en-US').time(evening)).toMatch(/^9:05\sPM$/);
  expect(formatIn('en-US', { uses24HourClock: true }).time(evening)).toBe('21:05');
});

test("a person's words in a refusal stay words", () => {
  const text = '<b>$t(common.save)</b> {{limit}} $&';
  expect(refusalText(refuse('other', { text }))).toBe(text);
});
