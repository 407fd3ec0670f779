import { afterEach, expect, test, vi } from 'vitest';
import { startI18n } from '../../app/src/i18n/index.ts';

afterEach(() => vi.unstubAllGlobals());

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const placeholdersOf = language =>
  Object.fromEntries(
    flatten(startI18n(language).getResourceBundle(language, 'translation')).map(
      ([key, text]) => [key, new Set(text.match(/(?<=\{\{)\w+/g))],
    ),
  );

test('both languages fill in the same values', () => {
  expect(placeholdersOf('ko')).toEqual(placeholdersOf('en'));
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  vi.stubGlobal('Intl', Object.create(Intl, { PluralRules: {} }));
  const counted = language => {
    const { t } = startI18n(language);
    return [1, 1200].map(count => t('common.deals', { count }));
  };
  expect(counted('en')).toEqual(['1 deal', '1,200 deals']);
  expect(counted('ko')).toEqual(['1건', '1,200건']);
});
