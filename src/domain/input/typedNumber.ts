/** What a lone mark before three digits means: `1,234` is 1.234 litres, but 1234 km. */
export type LoneMark = 'decimal' | 'thousands';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const LONE_MARK = /^\d+[.,]\d{3}$/;

/** Reads a number with either decimal mark. Returns null for what can't be read without a guess. */
export function readTypedNumber(text: string, loneMark: LoneMark): number | null {
  const typed = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  if (!/\d/.test(typed)) return null;

  const grouped = loneMark === 'decimal' && LONE_MARK.test(typed) ? null : GROUPED.exec(typed);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}0`);

  const plain = PLAIN.exec(typed);
  if (!plain || (loneMark === 'thousands' && LONE_MARK.test(typed))) return null;
  return Number(`0${plain[1]}.${plain[2] ?? ''}0`);
}

/** Rounds halves up, also where binary fractions fall just short of one (1.005 → 1.01). */
export function roundTo(value: number, decimals = 0) {
  const scale = 10 ** decimals;
  const scaled = value * scale;
  const isNearHalf = Math.abs(scaled - Math.round(scaled)) > 0.49;
  return Math.round(isNearHalf ? Number(scaled.toPrecision(15)) : scaled) / scale;
}
