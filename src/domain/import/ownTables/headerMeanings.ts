import type { MatchableField } from '../model';
import { categoryIn, distanceUnitIn, wordsOf, workTypeIn } from '../words';

export const FIGURE_FIELDS = ['odometer', 'trip', 'quantity', 'unitPrice', 'total'] as const;
export type FigureField = (typeof FIGURE_FIELDS)[number];

/** `other` is a figure that the log doesn't keep, and `share` a cost that may be only a part of the total. */
export type NumberMeaning = FigureField | 'other' | 'share';

// In the app's seven languages.
const COST =
  'costs?|couts?|costo|coste|custo|\\w*kosten|paid|spent|spend|paye|pagato|bezahlt|pagado|pago|betaald|spesa|gasto|montante?|importo|importe|\\w*betrag|\\w*bedrag|fee|expenses?|debit';
const PRICE = 'price|prix|prezzo|\\w*preis|precio|preco|\\w*prijs|valor';
const MONEY = '€|£|dollars?|euros?|eur|usd|gbp|chf|brl|cad|aud|pence|cents?';
const MEASURE = 'l|lts?|ltrs?|lit(er|re|ro)s?|litri|gals?|gall?ons?|galones|kwh|kg';
const DISTANCE = 'kms?|mi|miles?|mile?age|kilomet(er|re|ro)s?|chilometri|quilometros|meilen|millas|milhas';
const PER = '(per|par|pro|por|al?|au|du|je)';

const any = (...words: string[]) => `(?:^| )(?:${words.join('|')})(?= |$)`;
const named = (...words: string[]) => new RegExp(any(...words));
const both = (one: string, other: string) => new RegExp(`^(?=.*${any(one)})(?=.*${any(other)})`);

/** The first that fits gives all that the header may mean. The values decide among them, or against them. */
const NUMBER_HEADERS: [NumberMeaning[], RegExp][] = [
  [['other'], /100 ?(km|mi)|per 100/],
  [['other'], named(`(${DISTANCE}) (per )?(${MEASURE})`, `(per|par|pro|por|al|${COST}|${PRICE}) (km|mi|mile)`)],
  [['other'], named('per (day|week|month|year|h)', 'mpge?|mpl|kmpl|kpl|mph|economy|efficiency|eff|bc')],
  [
    ['other'],
    named('average|avg|moyenne|media|\\w*schnitt\\w*|gemiddeld\\w*|cumul\\w*|kumul\\w*|running|ytd|balance|saldo'),
  ],
  [
    ['other'],
    named('id|nr|no|number|index|invoice|receipt|lat|latitude|lon|lng|longitude|zip|octane|grade|percent\\w*|soc'),
  ],
  [['other'], named('speed|temp|temperature|duration|minutes|hours|kw|co2|range|days|week')],
  [
    ['unitPrice'],
    named(`${PER} (${MEASURE}|unit[ae]?|unidade?|einheit|eenheid)`, 'unitai?r\\w*|pp[glu]|rate|tari(ff?a?|ef)'),
  ],
  [['unitPrice'], named('(einzel|liter|eenheids|unit|volume) ?(preis|prijs|price|cost)')],
  [['unitPrice', 'total'], both(`${COST}|${PRICE}|${MONEY}`, MEASURE)],
  [
    ['trip'],
    /\btrip|trajet|parcour|percors|percorrid|recorrid|strecke|gefahren|teil km|tages ?k|gereden|driven|travell?ed|since/,
  ],
  [['odometer'], named('odo|h?odomet\\w+|\\w*(km ?|kilometer|teller|zahler)stand|tacho\\w*|compteur|reading')],
  [['odometer'], /contachilometri|cuentakilometros|kilometra[gj]e|chilometraggio|quilometragem|conta quilometros/],
  [['odometer', 'trip'], named(DISTANCE, 'dist|distan(ce|za|z|cia)|afstand')],
  [['quantity'], named(MEASURE, 'volumen?|quantit[yea]|qty|cantidad|quantidade|hoeveelheid|\\w*menge')],
  [['total'], both('totale?|totaal\\w*|gesamt\\w*', `${COST}|${PRICE}|${MONEY}`)],
  [['total', 'unitPrice'], named(PRICE, COST, MONEY)],
  [['quantity'], named('getankt|energ(y|ie|ia)|(fuel|fill|gas) (amount|added|used|consumed)')],
  [['other'], /consum[po]|consomm|verbr(auch|uik)/],
  [['total'], named('totale?|totaal\\w*|gesamt\\w*|summe|sum')],
  [
    ['total', 'quantity'],
    named(
      'amount|charged?|fuel|gas|petrol|diesel|carburante?|kraftstoff|sprit|benzin[ae]?|combusti(ble|vel)|brandstof',
    ),
  ],
  [['share'], named('parts|labou?r|vat|tva|iva|mwst|btw|discount|refunds?|credit|material')],
];

const DATE_HEADERS: [MatchableField, RegExp][] = [
  ['day', /^(day|dd?|jour|giorno|tag|dia|dag)$/],
  ['month', /^(month|mm?|mois|mese|monat|mes|maand)$/],
  ['year', /^(year|y+|annee|anno|jahr|ano|jaar)$/],
  ['date', /^(?!.*\b(next|due|added|created|updated)\b).*\b(date|\w*datum|data|fecha|when|timestamp|datetime)\b/],
];

const TEXT_HEADERS: [MatchableField, RegExp][] = [
  ['missed', /missed|oubli|manqu|saltat|mancat|verpasst|vergessen|omitid|olvidad|esquecid|falhad|gemist/],
  ['partial', /partial|partiel|parzial|parcial|teil(be)?tank|gedeelt|not full/],
  ['full', /\b(full(tank)?|filled|plein|pieno|voll?|lleno|cheio|completo)\b|^vol(le|l)? ?(ge)?tank/],
  [
    'place',
    /station|tankstelle|distributore|stazione|gasolinera|estacion\b|\bposto\b|garage|werkstatt|off?icina|taller/,
  ],
  [
    'place',
    named(
      'place|location|where|brand|vendor|(work)?shop|dealer|provider|merchant|payee|center|lieu|luogo|ort|lugar|local|plaats|azs',
    ),
  ],
  ['currency', /^(currency|devise|monnaie|valuta|wahrung|moneda|divisa|moeda|munt(eenheid)?)( code)?$/],
  ['fuel', named('(fuel|carburante?|kraftstoff|sprit|combustible|combustivel|brandstof)(type|art|sorte|soort)?')],
  [
    'note',
    named(
      'notes?|notas?|comment\\w*|comentarios?|remar\\w+|bemerkung(en)?|notiz(en)?|kommentar|observa\\w+|opmerking(en)?|notities?|memo',
    ),
  ],
  [
    'vehicle',
    /^(vehicle|car|vehicule|voiture|veicolo|auto|fahrzeug|vehiculo|coche|veiculo|carro|viatura|voertuig)( name| id)?$/,
  ],
  [
    'vehicle',
    /^((licen[cs]e |number )?plate|reg(istration)?|immatriculation|targa|kennzeichen|matricula|placa|kenteken)$/,
  ],
  ['type', /^((expense|cost|entry|record) )?(type?|kind|tipo|(kosten)?art|soort|[ck]ategor\w+)$/],
  [
    'title',
    named(
      'descri\\w+|beschreibung|omschrijving|details?|items?|title|what|works?|job|tasks?|servi[cz]\\w+|maintenance|repairs?|expenses?',
    ),
  ],
  [
    'title',
    /travaux|intervent|libelle|entretien|lavor[oi]|arbeit|wartung|bezeichnung|trabajo|concepto|trabalho|werkzaam|onderhoud/,
  ],
];

const LONGEST_HEADER = 60;

const headerWords = (header: string) =>
  header.length > LONGEST_HEADER
    ? ''
    : wordsOf(
        header
          .normalize('NFKC')
          .replace(/kwh/gi, ' kwh ')
          .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
          .replace(/[€£]/g, ' $& ')
          .replace(/\$/g, ' dollar ')
          .replace(/%/g, ' percent ')
          .replace(/^#$/, 'number')
          .replace(/\//g, ' per '),
      );

function firstMeaning<T>(patterns: [T, RegExp][], header: string) {
  const words = headerWords(header);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** What this header may mean above numbers. Empty if it says nothing. */
export const numberMeanings = (header: string): NumberMeaning[] =>
  firstMeaning(NUMBER_HEADERS, header) ?? (categoryIn(header) || workTypeIn(header) ? ['share'] : []);

export const dateMeaning = (header: string) => firstMeaning(DATE_HEADERS, header);

export const textMeaning = (header: string) => firstMeaning(TEXT_HEADERS, header);

/** How many different things these cells would name as a header. */
export const headerScore = (cells: string[]) =>
  new Set(
    cells
      .slice(0, 100)
      .flatMap((cell) => dateMeaning(cell) ?? firstMeaning(NUMBER_HEADERS, cell)?.join() ?? textMeaning(cell) ?? []),
  ).size;

/** The distance unit that other headers point to, such as "MPG", if they agree. */
export function likelyDistanceUnit(headers: string[]) {
  const units = new Set(
    headers
      .map(headerWords)
      .flatMap((words) => distanceUnitIn(words.replace(/\d/g, '')) ?? (/\b(mpg|gal)/.test(words) ? 'mi' : [])),
  );
  return units.size === 1 ? [...units][0] : undefined;
}
