import { type LoneMark, readTypedNumber } from '../input/typedNumber';

export type DecimalMark = '.' | ',';

const MONEY = String.raw`[A-Z]{0,2}\$|[€£¥₹₽₩₺฿]|[A-Z]{3}|(?:kr|zł|Kč|Ft|Fr|euros?)\.?`;
const MEASURE = String.raw`kms?|mi|miles|[lL]|ltr?|lit(?:er|re|ro)s?|litri|(?:US |UK )?gal(?:lons?)?|kWh|kg`;
const WITH_UNIT = new RegExp(
  String.raw`^(?:(?:${MONEY}) ?)?([\d.,][\d.,' ’]*(?:[eE][-+]?\d+)?)(?:-|(?:${MONEY}|${MEASURE})(?: ?/ ?(?:${MEASURE}))?)?$`,
);
/** As banks and spreadsheets write it: `-$5`, `$-5`, `(5.00)` or `5.00-`. But `5,-` is a round amount. */
const NEGATIVE = /^\((.+)\)$|^(\D{0,4})[-−–] ?(.+)$|^(.*\d)-$/;
const BARE = /^[\d.,]+$/;
const PLAINEST = /^\d+(?:[.,]\d+)?$/;
const EXPONENT = /^\d+([.,]\d+)?e[-+]?\d+$/i;
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/;

const withoutSign = (cell: string) => cell.replace(NEGATIVE, '$1$2$3$4');

/** The number alone, without its sign, or a currency or unit typed beside it. */
const figureOf = (cell: string) =>
  BARE.test(cell) ? cell : WITH_UNIT.exec(withoutSign(cell.normalize('NFKC')))?.[1]?.trim();

export const isBlank = (cell: string) => !cell || /^([-–—?]+|#?n\/?a|nan|null)$/i.test(cell);

/** Some programs write every whole number as `12.0`. */
export const asWhole = (cell: string) => cell.replace(/[.,]0+$/, '');

export const unitBeside = (cell: string) => (!cell || BARE.test(cell) ? '' : cell.replace(/[\d.,]+/g, ' ').trim());

/** The decimal mark that this number proves; `1,234` proves none. */
export function markShownBy(cell: string): DecimalMark | null {
  const figure = figureOf(cell);
  if (!figure || TWO_READINGS.test(figure)) return null;
  const mark = /([.,])\d+$/.exec(figure)?.[1] as DecimalMark | undefined;
  return mark && figure.indexOf(mark) === figure.lastIndexOf(mark) ? mark : null;
}

/** `meaningOf` is called only for a number such as `1,234`, with its mark. Null if it can't be read. */
export function readCellNumber(cell: string, meaningOf: (mark: DecimalMark) => LoneMark): number | null {
  if (!cell) return null;
  if (PLAINEST.test(cell)) {
    const mark = cell.includes(',') ? ',' : '.';
    if (TWO_READINGS.test(cell) && meaningOf(mark) === 'thousands') return Number(cell.replace(mark, ''));
    return Number(mark === ',' ? cell.replace(',', '.') : cell);
  }
  const figure = figureOf(cell);
  if (!figure) return null;
  const mark = TWO_READINGS.exec(figure)?.[1] as DecimalMark | undefined;
  const value = EXPONENT.test(figure)
    ? Number(figure.replace(',', '.'))
    : readTypedNumber(figure, mark ? meaningOf(mark) : 'decimal');
  return value && NEGATIVE.test(cell) ? -value : value;
}

export const plainNumber = (cell: string) => readCellNumber(cell, () => 'decimal');
