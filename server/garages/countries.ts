import { nameKey } from '@/domain/garages/garages';

const NAMED_IN = ['en', 'fr', 'it', 'de', 'es', 'pt', 'nl'];
const EVERYDAY_NAMES = {
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  US: ['usa'],
  NL: ['holland'],
};
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function readCountries() {
  const codes = new Map<string, string>();
  const languages = NAMED_IN.map((language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }));
  for (const code of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    // Former codes, such as DD, have the name of today's country.
    if (!languages[0]?.of(code) || new Intl.Locale(`und-${code}`).region !== code) continue;
    for (const name of [code, ...languages.map((names) => names.of(code) ?? code)]) codes.set(nameKey(name), code);
  }
  for (const [code, names] of Object.entries(EVERYDAY_NAMES)) for (const name of names) codes.set(name, code);
  return codes;
}

let countries: Map<string, string> | undefined;

/** A country's code, from the key of that code or of its name in one of the app's languages. */
export const countryCalled = (key: string) => (countries ??= readCountries()).get(key);
