import { looksLikeDate } from './cellDate';
import { plainNumber } from './cellNumber';
import type { Columns, Field, MatchableField, Row } from './model';
import { keyOf, withoutBrackets, wordsOf } from './words';

/** These headers can mean two things, and the values below them decide. */
type Vague = 'fuelOrQuantity' | 'totalOrUnitPrice' | 'odometerOrTrip';

const PRICE = '(price|cost|prix|cout|prezzo|costo|preis|precio|coste|preco|valor|prijs)';
const MEASURE = '(l|lt|ltr|lit(er|re|ro)|gal|gall?on|kwh|kg|unit[ae]?|unidade?|einheit|eenheid)';

// In the app's seven languages. The first that fits wins; null is a column that only looks like one of ours.
const HEADERS: [MatchableField | Vague | null, RegExp][] = [
  [null, /100 ?km|\b(mpg|km l|km per)\b|consum[po]|consomm|verbr(auch|uik)|average|(per|par|pro|por|al) (km|mi)/],
  [null, new RegExp(`^${PRICE} (km|mi|mile)$|^bc `)],
  [
    'unitPrice',
    new RegExp(`${PRICE} ((per|par|pro|por|al?|au|du|je) )?${MEASURE}\\b|^${MEASURE} ?(price|cost|preis|prijs)`),
  ],
  ['unitPrice', /unitai?r|einzelpreis|^(eur|€|£|usd|gbp|chf) (l|gal|kwh)$|^pp[gl]$/],
  ['date', /\b(date|datum|data|fecha)\b|tankdatum|^(day|jour|giorno|tag|dia|dag|when|timestamp|datetime)$/],
  ['missed', /missed|oubli|manqu|saltat|mancat|verpasst|vergessen|omitid|olvidad|esquecid|falhad|gemist/],
  ['partial', /partial|partiel|parzial|parcial|teil(be)?tank|gedeelt/],
  ['trip', /\btrip|trajet|parcour|percors|percorrid|recorrid|strecke|gefahren|teil km|tageskilo|gereden|driven/],
  ['odometer', /\b(odo|odomet\w+|km ?stand|tacho\w*|compteur|contachilometri|cuentakilometros|tellerstand)\b/],
  [
    'odometer',
    /kilometerstand|kilometra[gj]e|chilometraggio|quilometragem|conta quilometros|hodometro|^km tota|^total (km|mi)/,
  ],
  [
    'place',
    /station|tankstelle|distributore|stazione|gasolinera|estacion|\bposto\b|^(place|location|brand|lieu|luogo|ort|lugar|local|plaats|azs)$/,
  ],
  [
    'quantity',
    /\b(lit(er|re|ro)s?|litri|gall?ons?|volumen?|quantit[yea]|qty|cantidad|quantidade|hoeveelheid|kwh)\b|menge\b|^getankt|^(l|gal|fuel amount|fill amount)$/,
  ],
  [
    'full',
    /^(is )?(full|filled|plein|pieno|voll?|lleno|cheio|completo)\b|\b(full|plein|pieno|lleno|cheio)$|^vol(le|l)? ?(ge)?tank/,
  ],
  ['currency', /^(currency|devise|monnaie|valuta|wahrung|moneda|divisa|moeda|munt(eenheid)?)( code)?$/],
  [
    'total',
    /\b(totale?|totaal\w*|gesamt\w*|amount|paid|spent|costs?|montant|cout|importo|costo|spesa|betrag|summe|kosten|importe|coste|valor|custo|montante|bedrag)\b|^(€|£|eur|euro|usd|gbp|chf)$/,
  ],
  ['totalOrUnitPrice', /\b(price|prix|prezzo|preis|precio|preco|prijs)\b/],
  [
    'fuelOrQuantity',
    /^((type|tipo) (de|di|of) )?(fuel|carburante?|kraftstoff|sprit|combustible|combustivel|brandstof)( ?(type|art|sorte|soort))?$/,
  ],
  [
    'odometerOrTrip',
    /^(kms?|mi|miles|mileage|kilomet(er|re|ro)s?|chilometri|quilometros|distan(ce|za|z|cia)|afstand)( km| mi)?$/,
  ],
  [
    'note',
    /^(notes?|notas?|comment\w*|comentarios?|remar\w+|bemerkung(en)?|notiz(en)?|kommentar|observa\w+|opmerking(en)?|notities?|memo|description)$/,
  ],
  [
    'vehicle',
    /^(vehicle|car|vehicule|voiture|veicolo|auto|fahrzeug|vehiculo|coche|veiculo|carro|viatura|voertuig)( name)?$/,
  ],
];

const LONGEST_HEADER = 60;

function meaningOf(header: string) {
  if (header.length > LONGEST_HEADER) return null;
  // "Price (€/l)" is a unit price, but "Price (€)" may not be.
  const perUnit = /\/ ?(l|lt|litre|liter|gal|kwh|kg)\b/i.test(header) && /[€$£]|EUR|USD|GBP|CHF/.test(header);
  if (perUnit) return 'unitPrice';
  const words = wordsOf(withoutBrackets(header).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
  return HEADERS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** How many different things these cells would name as a header. */
export const headerScore = (cells: string[]) =>
  new Set(cells.slice(0, 100).flatMap((cell) => meaningOf(cell) ?? [])).size;

const SAMPLE_ROWS = 60;
const HIGHEST_LIKELY_UNIT_PRICE = 10;

const median = (values: number[]) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

function runsOneWay(values: number[]) {
  const rises = values.slice(1).filter((value, index) => value > (values[index] ?? 0)).length;
  return Math.max(rises, values.length - 1 - rises) >= 0.8 * (values.length - 1);
}

/** A first guess at a table of fill-ups, which the user can correct. */
export function matchColumns(header: string[], rows: Row[]): Columns {
  const sample = (index = -1) => rows.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => cells[index] || []);
  const numbers = (index?: number) => sample(index).flatMap((cell) => plainNumber(cell) ?? []);
  const meanings = header.map(meaningOf);
  const columns: Columns = {};
  const vague = (meaning: Vague, settle: (index: number) => Field) =>
    meanings.forEach((each, index) => {
      if (each === meaning) columns[settle(index)] ??= index;
    });

  meanings.forEach((meaning, index) => {
    if (meaning && !meaning.includes('Or')) columns[meaning as Field] ??= index;
  });
  vague('fuelOrQuantity', (index) => (numbers(index).length > sample(index).length / 2 ? 'quantity' : 'fuel'));
  vague('odometerOrTrip', (index) =>
    columns.odometer === undefined && runsOneWay(numbers(index)) ? 'odometer' : 'trip',
  );
  vague('totalOrUnitPrice', (index) => {
    if (columns.unitPrice !== undefined) return 'total';
    const isSmall = median(numbers(index)) < Math.min(HIGHEST_LIKELY_UNIT_PRICE, median(numbers(columns.quantity)));
    return columns.total !== undefined || isSmall ? 'unitPrice' : 'total';
  });
  const dated = rows[0]?.cells.findIndex(looksLikeDate) ?? -1;
  if (dated >= 0) columns.date ??= dated;
  return columns;
}

/** What a table of fill-ups can't do without. */
export function missingFields(columns: Columns): MatchableField[] {
  const has = (field: Field) => columns[field] !== undefined;
  const showOverlay = {
    date: has('date'),
    odometer: has('odometer') || has('trip'),
    quantity: has('quantity') || (has('total') && has('unitPrice')),
  };
  return (['date', 'odometer', 'quantity'] as const).filter((field) => !showOverlay[field]);
}

/** Finds columns by an app's own names for them, written as keys with `|` between them. */
export const columnsNamed =
  (names: Partial<Record<Field, string>>) =>
  (header: string[]): Columns => {
    const keys = header.map(keyOf);
    const found = Object.entries(names).flatMap(([field, spellings]) => {
      const index = spellings
        .split('|')
        .map((name) => keys.indexOf(name))
        .find((place) => place >= 0);
      return index === undefined ? [] : [[field, index]];
    });
    return Object.fromEntries(found) as Columns;
  };
