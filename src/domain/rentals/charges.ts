import { type Day, daysFrom } from '../measures/calendar';
import { derivedId } from '../records/ids';
import { REPORT_PHASES } from '../records/vocabulary';
import { dayPart, isSettled, type RentalContract } from './contracts';
import { newDamageOf, type RentalReports } from './damage';
import { amountsDue, type Ledger, type RentalCharge, settlementOf, sumOfOpen } from './ledger';
import { priceOfDistance } from './rates';
import { type ConditionReport, rentalDistance, reportOfPhase } from './reports';

export type ChargeSubject = Pick<RentalCharge, 'type' | 'zone'>;

/** `proposed` is null for a line that the reports give no cause for. */
export type ChargeLine = RentalCharge & { proposed: number | null };

type Returned = Ledger & RentalReports;

/** Calendar days, since a report has no time of day. */
export const lateDays = ({ end }: RentalContract, back: ConditionReport) =>
  Math.max(0, daysFrom(dayPart(end), back.date));

/** What the reports give cause to charge. Without a rate, and for damage, the amount is 0 until the host types one. */
function proposedCharges(rental: Returned): (ChargeSubject & { amount: number })[] {
  const { contract, reports } = rental;
  const [out, back] = REPORT_PHASES.map((phase) => reportOfPhase(reports, phase));
  if (!back) return [];
  const extra = rentalDistance(contract, reports)?.extra ?? 0;
  const missingFuel = out ? out.fuelLevel - back.fuelLevel : 0;
  const late = lateDays(contract, back);
  const measured = [
    {
      type: 'distance',
      cause: extra,
      amount: contract.distanceRate ? priceOfDistance(contract.distanceRate, extra) : 0,
    },
    { type: 'fuel', cause: missingFuel, amount: Math.round((missingFuel * (contract.tankPrice ?? 0)) / 100) },
    { type: 'late', cause: late, amount: late * (contract.lateDayPrice ?? 0) },
  ] as const;
  return [
    ...measured.filter(({ cause }) => cause > 0).map(({ type, amount }) => ({ type, zone: null, amount })),
    ...newDamageOf(rental, back).map(({ zone }) => ({ type: 'damage' as const, zone, amount: 0 })),
  ];
}

/** The proposals as the host has changed them, then the host's own lines. Once settled, the stored amounts count. */
export function chargeLines(rental: Returned): ChargeLine[] {
  const { contract, charges } = rental;
  const proposals = proposedCharges(rental).map(({ type, zone, amount }) => ({
    id: derivedId(contract.id, 'charge', type, zone ?? ''),
    ...{ vehicleId: contract.vehicleId, contractId: contract.id, type, zone, label: '', typed: false },
    amount: isSettled(contract) ? 0 : amount,
    ...charges.find((charge) => charge.type === type && charge.zone === zone),
    proposed: amount,
  }));
  const own = charges
    .filter(({ id }) => !proposals.some((line) => line.id === id))
    .map((charge) => ({ ...charge, proposed: null }));
  const lines = [...proposals, ...own];
  return isSettled(contract) ? lines : followingReports(lines);
}

/** A line whose amount wasn't typed follows its proposal, and goes with it. */
export const followingReports = (lines: ChargeLine[]) =>
  lines.flatMap((line) => (line.typed ? line : line.proposed === null ? [] : { ...line, amount: line.proposed }));

/** The host has neither priced it nor waived it. */
export const awaitsAmount = (contract: RentalContract, { amount, typed }: ChargeLine) =>
  amount === 0 && !typed && !isSettled(contract);

/** The least and the most that one more payment can be without a doubt. Below zero it is a refund. */
export function likelyPayment(rental: Returned, today: Day) {
  const { total, paid } = settlementOf(rental, rental.charges);
  // After settling, a payment takes the place of what was kept from the deposit.
  const most = isSettled(rental.contract) ? Math.max(0, total - paid) : leftToPay(rental, today);
  return { least: -Math.max(0, paid), most };
}

/** It counts the charges that wait to be settled. A cancelled contract is owed nothing. */
export function leftToPay(rental: Returned, today: Day) {
  if (rental.contract.state === 'cancelled') return 0;
  if (rental.contract.state !== 'active') return sumOfOpen(amountsDue(rental, today));
  const { total, paid } = settlementOf(rental, chargeLines(rental));
  return Math.max(0, total - paid);
}
