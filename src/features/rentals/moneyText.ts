import type { IncomeEntry } from '@/db/reads/rentalIncome';
import type { Rental } from '@/db/reads/rentals';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import { chargeLines, lateDays } from '@/domain/rentals/charges';
import { dayPart, isSettled } from '@/domain/rentals/contracts';
import { type AmountDue, type RentalCharge, settlementOf, sumOfOpen } from '@/domain/rentals/ledger';
import { photoIdsOf, rentalDistance, reportOfPhase } from '@/domain/rentals/reports';
import { type Format, joinDetails } from '@/i18n/format';

import { distanceRateText, type RentalFact } from './rentalText';
import { damageText } from './reportText';

/** What a charge is for, and how its proposal came about. */
export function chargeText(
  format: Format,
  { contract, reports, vehicle }: Rental,
  { type, zone, label, typed }: RentalCharge,
) {
  const { t, money, distance, percent } = format;
  const [out, back] = REPORT_PHASES.map((phase) => reportOfPhase(reports, phase));
  const damage = back?.zones.find((item) => item.zone === zone && item.condition !== 'ok');
  const times = (measure: string, rate: string | null) => (rate && !typed ? `${measure} × ${rate}` : measure);

  function cause() {
    if (!back) return '';
    if (type === 'distance')
      return times(
        distance(rentalDistance(contract, reports)?.extra ?? 0, vehicle.distanceUnit),
        contract.distanceRate && distanceRateText(format, contract.distanceRate, vehicle.distanceUnit),
      );
    if (type === 'fuel' && out)
      return t('rental.charge.fuelLevels', { out: percent(out.fuelLevel / 100), back: percent(back.fuelLevel / 100) });
    if (type === 'late')
      return times(
        t('rental.days', { count: lateDays(contract, back) }),
        contract.lateDayPrice ? money(contract.lateDayPrice) : null,
      );
    if (!damage) return '';
    const count = photoIdsOf(back, damage.zone).length;
    return joinDetails(t('rental.charge.newDamage'), count > 0 && t('rental.charge.photos', { count }));
  }

  return { title: label || (damage ? damageText(format, damage) : t(`rental.charge.type.${type}`)), detail: cause() };
}

/** The sums under the charges, and what is left to give back or to pay. The same on the screen and in the PDF. */
export function settlementFacts({ t, money }: Format, rental: Rental) {
  const { deposit } = rental.contract;
  const { total, paid, kept, givenBack, owed } = settlementOf(rental, chargeLines(rental));
  const sums: RentalFact[] = [
    [t('rental.settle.total'), money(total)],
    [t('rental.payment.paid'), money(-paid)],
  ];
  if (kept < 0) sums.push([t('rental.settle.overpaid'), money(-kept)]);
  if (deposit > 0) sums.push([t('rental.settle.kept', { deposit: money(deposit) }), money(-Math.max(0, kept))]);

  const outcome: RentalFact[] = [];
  if (givenBack > 0)
    outcome.push([
      t(isSettled(rental.contract) ? 'rental.settle.givenBack' : 'rental.settle.giveBack'),
      money(givenBack),
    ]);
  if (owed > 0 || givenBack === 0) outcome.push([t('rental.settle.owed'), money(owed)]);
  return { sums, outcome };
}

type Receipt = Pick<IncomeEntry, 'source' | 'amount' | 'method'>;

export function receiptKindText({ t }: Format, { source, amount }: Receipt) {
  if (source === 'payout') return t('rental.payout.name');
  if (amount < 0) return t('rental.receipt.refund');
  return t(source === 'deposit' ? 'rental.receipt.deposit' : 'rental.receipt.payment');
}

export const methodText = ({ t }: Format, { method }: Receipt) => method && t(`rental.method.${method}`);

export const chaseText = ({ t, money, day }: Format, { contract, vehicle, currentLessor }: Rental, late: AmountDue[]) =>
  [
    t('rental.chase.text', {
      name: contract.renterName,
      amount: money(sumOfOpen(late)),
      vehicle: joinDetails(vehicle.name, vehicle.plate),
      date: day(late[0]?.dueDate ?? dayPart(contract.start)),
    }),
    currentLessor.name,
  ]
    .join('\n')
    .trim();
