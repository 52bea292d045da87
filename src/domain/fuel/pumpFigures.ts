import { roundTo } from '../input/typedNumber';

/** The three numbers on a pump, in the units that it shows. */
export type PumpFigures = { quantity: number | null; total: number | null; unitPrice: number | null };

/** The one figure that the other two give, if just one is missing. */
export function missingPumpFigure({
  quantity,
  total,
  unitPrice,
}: PumpFigures): { name: keyof PumpFigures; value: number } | null {
  if (quantity && unitPrice && total === null) return { name: 'total', value: roundTo(quantity * unitPrice, 2) };
  if (total && unitPrice && quantity === null) return { name: 'quantity', value: roundTo(total / unitPrice, 3) };
  if (total && quantity && unitPrice === null) return { name: 'unitPrice', value: roundTo(total / quantity, 3) };
  return null;
}

/** Allows for a pump that rounds the volume to hundredths and the total to cents. */
export const pumpFiguresAgree = (quantity: number, total: number, unitPrice: number) =>
  Math.abs(quantity * unitPrice - total) <= 0.01 * unitPrice + 0.001 * quantity + 0.01;

export function allPumpFigures(typed: PumpFigures): PumpFigures {
  const workedOut = missingPumpFigure(typed);
  return workedOut ? { ...typed, [workedOut.name]: workedOut.value } : typed;
}
