import { derivedId } from '../records/ids';
import type { RentalContract } from './contracts';
import { RATE_NAMES } from './rates';
import { type ConditionReport, signingTime } from './reports';

export type Stroke = { x: number; y: number }[];

/** In points on the screen. */
const SHORTEST_SIGNATURE = 60;

const lengthOf = (stroke: Stroke) =>
  stroke.reduce((length, { x, y }, index) => {
    const from = stroke[index - 1] ?? { x, y };
    return length + Math.hypot(x - from.x, y - from.y);
  }, 0);

/** Taps and a slip of the finger are not. */
export const isSignature = (strokes: Stroke[]) =>
  strokes.reduce((length, stroke) => length + lengthOf(stroke), 0) >= SHORTEST_SIGNATURE;

/** These can't change once the renter has signed a report. */
export const TERMS_OF_REPORTS = [
  'renterName',
  'renterLicence',
  'renterContact',
  'renterAddress',
  'start',
  'allowance',
  ...RATE_NAMES,
] as const;

/** Stored signatures depend on this list and its order. */
export const fingerprintOf = (contract: RentalContract) =>
  derivedId(
    JSON.stringify([
      [contract.renterName, contract.renterLicence, contract.renterContact, contract.renterAddress],
      [contract.start, contract.end, contract.price, contract.deposit, contract.allowance, contract.schedule],
      [
        contract.dailyRate,
        contract.distanceRate?.amount,
        contract.distanceRate?.per,
        contract.tankPrice,
        contract.lateDayPrice,
      ],
    ]),
  ).replace(/-/g, '');

/** Without the extensions that came later. */
export const contractAt = (contract: RentalContract, time: number) => ({
  ...contract,
  ...contract.extensions.find(({ at }) => at > time)?.before,
});

/** The contract as the renter signed it, before later extensions. Null if it is unsigned, or its terms were edited since. */
export function signedContract(contract: RentalContract) {
  const { signature } = contract;
  if (!signature) return null;
  const signed = { ...contractAt(contract, signature.at), signature };
  return fingerprintOf(signed) === signature.fingerprint ? signed : null;
}

/** Signatures and dated changes are ordered by their times, so a new one follows them all, whatever the device's clock says. */
export const momentAfter = (
  { contract, reports }: { contract: RentalContract; reports: ConditionReport[] },
  now: number,
) =>
  Math.max(
    now,
    ...[contract.signature, ...contract.extensions, ...reports.flatMap(({ corrections }) => corrections)].map(
      (event) => (event?.at ?? 0) + 1,
    ),
    ...reports.map((report) => signingTime(report) + 1),
  );
