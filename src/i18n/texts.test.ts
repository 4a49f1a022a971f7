import { getTexts } from './resources';

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text: string) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();

it('uses the same placeholders in German and English', () => {
  const german = Object.fromEntries(flattenTexts(getTexts('de')));

  const mismatches = flattenTexts(getTexts('en')).filter(
    ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(german[key] ?? '').join(),
  );

  expect(mismatches).toEqual([]);
});

it.each(['de', 'en'] as const)('has no empty text in %s', (language) => {
  expect(flattenTexts(getTexts(language)).filter(([, text]) => text.trim() === '')).toEqual([]);
});
