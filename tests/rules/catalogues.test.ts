import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES, localeOf, preferredLanguage } from '@/i18n/languages';

const ROOT = join(__dirname, '../..');
const CATALOGUES = join(ROOT, 'src/i18n/catalogues');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const filesOf = (language) =>
  readdirSync(join(CATALOGUES, language))
    .filter((name) => name.endsWith('.json'))
    .map((name) => JSON.parse(readFileSync(join(CATALOGUES, language, name), 'utf8')));
const textsOf = (language) => filesOf(language).flatMap((file) => flatten(file));
const placeholdersOf = (language) =>
  Object.fromEntries(
    textsOf(language).map(([key, text]) => [
      key,
      text.trim() ? [...new Set(text.match(/{{.*?}}/g))].sort().join() : 'empty',
    ]),
  );

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) =>
  expect(placeholdersOf(language)).toEqual(placeholdersOf('en')),
);

test('no two files of a catalogue share a group', () => {
  const groups = filesOf('en').flatMap(Object.keys);
  expect(groups).toEqual([...new Set(groups)]);
});

test('every key is used', () => {
  const source = ['app', 'src', 'plugins']
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(ROOT, folder, name)))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  // A key may also be built, as in `category.${name}`, from parts that the source names.
  const templates = [...source.matchAll(/`((?:[\w.]|\$\{[^}`]+\})+)`/g)]
    .map(([, template]) => template.replace(/\$\{[^}]+\}/g, '*'))
    .filter((template) => /\.\w|\w\./.test(template));
  const patterns = templates.map(
    (template) => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '(\\w+)')}$`),
  );
  const words = new Set(source.match(/\w+/g));
  const isBuilt = (key) =>
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((part) => words.has(part)),
    );
  const isUsed = (key) => source.includes(`'${key}'`) || words.has(key) || isBuilt(key);
  expect(
    textsOf('en')
      .map(([key]) => key.replace(/_(one|other)$/, ''))
      .filter((key) => !isUsed(key)),
  ).toEqual([]);
});

test("the app starts in the device's first language that it has, with that region's formats", () => {
  const locales = [
    { languageCode: 'pl', regionCode: 'PL' },
    { languageCode: 'pt', regionCode: 'BR' },
  ];
  expect([preferredLanguage(locales), preferredLanguage(locales.slice(0, 1))]).toEqual(['pt', 'en']);
  expect([localeOf('pt', locales), localeOf('de', locales)]).toEqual(['pt-BR', 'de-DE']);
});
