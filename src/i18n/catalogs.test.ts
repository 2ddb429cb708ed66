import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '../domain/locale';
import type { Catalog } from './Catalog';
import { catalogs } from './catalogs';
import { createI18n } from './createI18n';

const messages = Object.entries<Catalog>(catalogs).flatMap(([area, catalog]) =>
  Object.entries(catalog).map(([key, message]) => ({ key: `${area}.${key}`, message })),
);

function listPlaceholders(text: unknown): string {
  return [...new Set(JSON.stringify(text).match(/{{\w+/g))].sort().join();
}

function readSourceText(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !/\.test\.|catalogs/.test(path))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'))
    .join('\n');
}

it('uses the same placeholders in every language', () => {
  const mismatches = messages.flatMap(({ key, message }) =>
    LOCALES.filter(
      locale => listPlaceholders(message[locale]) !== listPlaceholders(message.en),
    ).map(locale => `${key} (${locale})`),
  );

  expect(mismatches).toEqual([]);
});

it('has no unused key', () => {
  const sourceText = readSourceText('src') + readSourceText('functions/src');
  const templatePrefixes = [...sourceText.matchAll(/`(\w+\.[\w.]+)\$\{/g)].map(
    match => match[1] ?? '',
  );

  const unusedKeys = messages
    .map(({ key }) => key)
    .filter(
      key =>
        !sourceText.includes(`'${key}'`) &&
        !sourceText.includes(`"${key}"`) &&
        !templatePrefixes.some(prefix => key.startsWith(prefix)),
    );

  expect(unusedKeys).toEqual([]);
});

it.each([
  [1, '1 сделка в работе'],
  [3, '3 сделки в работе'],
  [5, '5 сделок в работе'],
  [21, '21 сделка в работе'],
])('selects the Russian plural form for %d', (count, expected) => {
  expect(createI18n('ru').t('deals.openDealCount', { count })).toBe(expected);
});
