import { searchText } from '../input/searchText';
import { CURRENCIES } from '../measures/currencies';
import type { CostCategory, DistanceUnit, Fuel, WorkType } from '../records/vocabulary';

/** Lower-case words without accents or punctuation. */
export const wordsOf = (text: string) =>
  searchText(text.normalize('NFKC'))
    .replace(/[\s!-/:-@[-`{-~’]+/g, ' ')
    .trim();

export const withoutBrackets = (text: string) => text.normalize('NFKC').replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ');

/** The same for `Odo (km)`, `ODO` and `odo_`. */
export const keyOf = (text: string) => wordsOf(withoutBrackets(text)).replace(/ /g, '');

const MOST_REMEMBERED = 1000;

/** The first meaning whose pattern fits. A column repeats few values, so answers are remembered. */
function meaningAmong<T>(patterns: [T, RegExp][]) {
  const known = new Map<string, T | null>();
  return (text: string): T | null => {
    if (!known.has(text)) {
      if (known.size > MOST_REMEMBERED) known.clear();
      const words = wordsOf(text);
      known.set(text, patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null);
    }
    return known.get(text) ?? null;
  };
}

export const flagIn = meaningAmong<boolean>([
  [true, /^(1( 0+)?|x|y|j|s|✓|✔|yes|oui|si|sim|ja|tak|da|да|так|true|vrai|vero|wahr|verdadeiro|verdadero|waar)$/],
  [false, /^(0( 0+)?|n|no|non|nein|nao|nee|nie|нет|false|faux|fals[oe]?|falsch|onwaar)$/],
]);

/** For a column that says "full" or "partial" in place of yes or no. */
export const fullTankIn = meaningAmong<boolean>([
  [false, /^(part|parzial|parcial|teil|gedeelt|deels)/],
  [true, /^(full|plein|pieno|vol|lleno|cheio|complet)/],
]);

/** AdBlue is bought at the pump, but is a cost and not a fuel. */
export const fuelIn = meaningAmong<Fuel | 'adBlue'>([
  ['adBlue', /ad ?blue|\barla\b/],
  ['lpg', /\b(lpg|gpl|glp)\b|autogas|propan|пропан/],
  ['cng', /\b(cng|gnv|gnc)\b|erdgas|metano|aardgas|natural gas|gas natural|метан/],
  ['diesel', /diesel|gazole|gas ?oil|gasolio|gasoleo|\bb7\b|hvo|дизел|^дт/],
  ['ethanol', /eth?anol|alcool|alcohol|\be ?85\b/],
  ['electricity', /el[eé](c|k|t)?tri|strom|stroom|kwh|электр/],
  [
    'petrol',
    /petrol|gasolin|^gas\b|ben[zs][iy]n|essence|super|unleaded|regular|plomb?o?\b|\be ?(5|10)\b|9[1-8]|бензин/,
  ],
]);

export const workTypeIn = meaningAmong<WorkType>([
  ['repair', /repair|repar|ripara|conserto|ремонт/],
  ['tires', /\bt[iy]res?\b|pneu|gomme|reifen|neumatic|\bbanden/],
  ['brakes', /brake|frein|\bfren[io]|brems|\btrav(ao|oes)|freio|\brem(men|blok|schij|vloei)/],
  ['service', /\bservi[cz]|tagliando|inspektion|wartung|entretien|\brevis(ao|ion)\b|manuten|mantenim|onderhoud|beurt/],
  ['oil', /\boil\b|huile|vidange|\bolio|\bol\b|olwechsel|motorol|aceite|\boleo|\bolie|масл/],
  ['inspection', /inspec|\b(mot|tuv|hu|itv|ipo|apk)\b|controle technique|revisione|hauptunters/],
]);

export const categoryIn = meaningAmong<CostCategory>([
  ['insurance', /insur|assur|assicur|versicher|seguro|verzeker|страхов/],
  ['parking', /parking|parcheggi|\bpark(en|eren|geb|haus|platz)|stationnement|aparcam|estacionam|парков/],
  ['toll', /\btol(ls?)?\b|peage|pedag|maut|peaje|portage|vignet/],
  ['tax', /\btax(es?)?\b|registration|\bbollo|steuer|impuesto|imposto|\b(ipva|iuc)\b|licenciam|belasting|налог/],
]);

export const distanceUnitIn = meaningAmong<DistanceUnit>([
  ['mi', /\b(mi|miles?|milles|miglia|meilen|millas|milhas|mijl(en)?)\b/],
  ['km', /\bkms?\b|kilomet|chilomet|quilomet|км/],
]);

/** `gallons` leaves open which gallon. */
export const quantityUnitIn = meaningAmong<'L' | 'usGal' | 'ukGal' | 'gallons' | 'kWh' | 'kg'>([
  ['ukGal', /\b(uk|imp|imperial) ?gal|\bgal\w* (uk|imp)/],
  ['usGal', /\bus ?gal|\bgal\w* us\b/],
  ['gallons', /\bgal(s|l?on(s|i|e[sn]?)?|ao|oes)?\b/],
  ['kWh', /\bkw ?h\b/],
  ['kg', /\bkg\b/],
  ['L', /\b(l|lt|ltrs?|lit(er|re|ro)s?|litri)\b|(^| )л$/],
]);

/** A dollar sign names no currency, since many countries use it. */
export const currencyIn = (text: string) =>
  text.includes('€')
    ? 'EUR'
    : text.includes('£')
      ? 'GBP'
      : (text.match(/[A-Za-z]+/g)?.find((word) => CURRENCIES.includes(word)) ?? null);
