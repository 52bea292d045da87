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

/** A column repeats few values, so answers are remembered. An empty cell says nothing. */
function remembered<T>(answer: (text: string) => T | null) {
  const known = new Map<string, T | null>();
  return (text: string): T | null => {
    const found = text ? known.get(text) : null;
    if (found !== undefined) return found;
    if (known.size > MOST_REMEMBERED) known.clear();
    const fresh = answer(text);
    known.set(text, fresh);
    return fresh;
  };
}

/** The first meaning whose pattern fits. */
const meaningAmong = <T>(patterns: [T, RegExp][]) =>
  remembered((text) => {
    const words = wordsOf(text);
    return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
  });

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
  [
    'brakes',
    /brake|\bpads\b|plaquette|pastigli|pastill|pastilh|frein|\bfren[io]|brems|\btrav(ao|oes)|freio|\brem(men|blok|schij|vloei)/,
  ],
  ['service', /\bservi[cz]|tagliando|inspektion|wartung|entretien|\brevis(ao|ion)\b|manuten|mantenim|onderhoud|beurt/],
  ['oil', /\boil\b|huile|vidange|\bolio|\bol\b|olwechsel|motorol|aceite|\boleo|\bolie|масл/],
  ['inspection', /inspec|\b(mot|tuv|hu|itv|ipo|apk)\b|controle technique|revisione|hauptunters/],
]);

export const categoryIn = meaningAmong<CostCategory>([
  ['insurance', /insur|assur|assicur|versicher|seguro|verzeker|страхов/],
  ['parking', /parking|parcheggi|\bpark(en|eren|geb|haus|platz)|stationnement|aparcam|estacionam|парков/],
  ['toll', /\btol(ls?)?\b|peage|pedag|maut|peaje|portage|vignet/],
  ['tax', /\btax(es?)?\b|registration|\bbollo|steuer|impuesto|imposto|\b(ipva|iuc)\b|licenciam|belasting|налог/],
  ['finance', /\b(financ|finanz|loan|leas(e|ing)|credit auto|kredit\b|prestamo|emprestimo|lening)/],
  [
    'cleaning',
    /\b(car ?)?wash\b|cleaning|detailing|valet|lavag|lavado|wasche\b|waschanlage|reinigung|wassen|wasstraat/,
  ],
  ['fines', /\bfines?\b|speeding|amende|\bmult[ae]s?\b|bussgeld|strafzettel|boete/],
  [
    'fuel',
    /^(fuel|refuel\w*|fill ?up|carburante?|plein|rifornimento|kraftstoff|tank(en|ung|beurt)|combusti(ble|vel)|repostaje|abastecimento|brandstof|charg(e|ing))$/,
  ],
]);

const refundIn = meaningAmong([
  [true, /\brefund(ed)?\b|rembours|rimborso|erstattung|gutschrift|reembolso|devolucion|estorno|terugbetal|teruggave/],
]);

export const saysRefund = (text: string) => refundIn(text) ?? false;

export const saysSum = (text: string) =>
  /tota+l|gesamt|\b(sum|summe|somme|somma|suma|soma|average|avg|so far|to date|ytd)\b/i.test(text);

export const saysPartial = (note: string) => /\b(partial|partiel|parzial|parcial|teil(be)?tank|not full)/i.test(note);

export const saysHundredths = (header: string) => /pence|cents?\b|¢|\b(p|ct?) ?[/)]/i.test(header);

type Subject = { kind: 'job'; type: WorkType } | { kind: 'expense'; category: CostCategory } | { kind: 'fill' };

/** What a row is about, by the first of its texts that says. */
export function subjectOf(texts: string[]): Subject | null {
  for (const text of texts) {
    const [category, type] = [categoryIn(text), workTypeIn(text)];
    if (category === 'fuel' || (/^\D{3,12}$/.test(text) && !text.includes(' ') && fuelIn(text) && !type))
      return { kind: 'fill' };
    if (type) return { kind: 'job', type };
    if (category) return { kind: 'expense', category };
  }
  return texts.some((text) => /maintenance/i.test(text)) ? { kind: 'job', type: 'other' } : null;
}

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

const CURRENCY_SIGNS = Object.entries({
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  zł: 'PLN',
  Kč: 'CZK',
  R$: 'BRL',
  US$: 'USD',
  CA$: 'CAD',
});

/** A bare dollar sign names no currency, since many countries use it. */
export const currencyIn = remembered(
  (text) =>
    CURRENCY_SIGNS.find(([sign]) => text.includes(sign))?.[1] ??
    text.match(/[A-Za-z]+/g)?.find((word) => CURRENCIES.includes(word)) ??
    /\b(eur|usd|gbp|chf)(os?)?\b/.exec(wordsOf(text))?.[1]?.toUpperCase() ??
    null,
);

/** What joins the character before it: half of a pair, an accent, a skin tone, or the next part of an emoji. */
const JOINS_FORMER = /^(?:[\udc00-\udfff\u0300-\u036f\u200d\u20e3\ufe0f]|\ud83c[\udffb-\udfff]|\udb40)/;
const HALF_A_FLAG = /(?:^|[^\udde6-\uddff])(?:(?:\ud83c[\udde6-\uddff]){2})*\ud83c[\udde6-\uddff]$/;

/** Never cuts inside an emoji. */
export function cutText(text: string, limit: number) {
  if (text.length <= limit) return text;
  let end = limit;
  while (end > 0 && (JOINS_FORMER.test(text.slice(end, end + 2)) || text[end - 1] === '\u200d')) end--;
  return text.slice(0, HALF_A_FLAG.test(text.slice(0, end)) ? end - 2 : end);
}
