import type { Rental } from '@/db/reads/rentals';
import { dayOf, yearOf } from '@/domain/measures/calendar';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { dayPart, isErased, type RentalContract, timePart } from '@/domain/rentals/contracts';
import { type DistanceRate, fromDistanceRate } from '@/domain/rentals/rates';
import { type ConditionReport, rentalDistance, reportOfPhase } from '@/domain/rentals/reports';
import type { Handovers, RentalStage } from '@/domain/rentals/stage';
import { type Format, joinDetails } from '@/i18n/format';

export const dateTimeText = ({ day, clockTime }: Format, wallTime: string) =>
  `${day(dayPart(wallTime))}, ${clockTime(timePart(wallTime))}`;

export function datesText({ day, nearDay, dayInYear }: Format, { start, end }: Pick<RentalContract, 'start' | 'end'>) {
  const [from, to] = yearOf(start) === yearOf(end) ? [dayInYear, nearDay] : [day, day];
  return `${from(dayPart(start))} – ${to(dayPart(end))}`;
}

export const renterText = ({ t }: Format, contract: Pick<RentalContract, 'renterName' | 'erasedOn'>) =>
  isErased(contract) ? t('rental.erase.renter') : contract.renterName;

/** What PDFs and the accountant's files call a contract. */
export const contractCode = (id: string) => id.slice(0, 8).toUpperCase();

export const overlapText = (
  format: Format,
  { renterName, start, end }: Pick<RentalContract, 'renterName' | 'start' | 'end'>,
) =>
  format.t('rental.overlap', { name: renterName, start: dateTimeText(format, start), end: dateTimeText(format, end) });

/** The next handover, or else the dates. */
export function stageText(format: Format, rental: Handovers & { stage: RentalStage }) {
  const { t, nearDay, clockTime } = format;
  const [date, time] = [nearDay(dayPart(rental.end)), clockTime(timePart(rental.end))];
  switch (rental.stage) {
    case 'overdue':
      return dayPart(rental.end) === format.today
        ? t('rental.when.dueBack', { time })
        : t('rental.when.overdue', { date });
    case 'returned':
      return t('rental.when.returned', { date: nearDay(rental.returnedOn ?? format.today) });
    case 'dueBack':
      return t('rental.when.dueBack', { time });
    case 'pickUp':
      return t('rental.when.pickUp', { time: clockTime(timePart(rental.start)) });
    case 'out':
      return t('rental.when.out', { date });
    default:
      return datesText(format, rental);
  }
}

export type RentalFact = [label: string, value: string];

const allowanceText = ({ t, distance }: Format, allowance: number | null, unit: DistanceUnit) =>
  allowance === null ? t('rental.unlimited') : distance(allowance, unit);

export const allowanceFact = (format: Format, { contract, vehicle }: Rental): RentalFact => [
  format.t('rental.allowance'),
  allowanceText(format, contract.allowance, vehicle.distanceUnit),
];

export const distanceRateText = ({ price }: Format, rate: DistanceRate, unit: DistanceUnit) =>
  price(fromDistanceRate(rate, unit), 2, 4);

/** The same on the screen and in the PDF. A rate that isn't set has no value. */
export function contractTerms(format: Format, rental: Rental): RentalFact[] {
  const { t, money } = format;
  const {
    contract,
    vehicle: { distanceUnit: unit },
  } = rental;
  const rate = (name: 'dailyRate' | 'tankPrice' | 'lateDayPrice'): RentalFact => [
    t(`rental.rates.${name}`),
    contract[name] ? money(contract[name]) : '',
  ];
  return [
    [t('rental.start'), dateTimeText(format, contract.start)],
    [t('rental.end'), dateTimeText(format, contract.end)],
    [t('rental.price'), money(contract.price)],
    [t('rental.deposit'), money(contract.deposit)],
    allowanceFact(format, rental),
    [t('rental.schedule.label'), t(`rental.schedule.${contract.schedule}`)],
    rate('dailyRate'),
    [
      t('rental.rates.distanceRate', { unit }),
      contract.distanceRate ? distanceRateText(format, contract.distanceRate, unit) : '',
    ],
    rate('tankPrice'),
    rate('lateDayPrice'),
  ];
}

/** Those made after that moment. */
export const extensionFacts = (format: Format, { contract, vehicle }: Rental, since = -1) =>
  contract.extensions.flatMap(({ at }, index): RentalFact[] => {
    const { end, price, allowance } = contract.extensions[index + 1]?.before ?? contract;
    const terms = joinDetails(
      `${format.t('rental.end')} ${dateTimeText(format, end)}`,
      `${format.t('rental.price')} ${format.money(price)}`,
      allowance !== null && `${format.t('rental.allowance')} ${format.distance(allowance, vehicle.distanceUnit)}`,
    );
    return at > since ? [[format.t('rental.extend.on', { date: format.day(dayOf(at)) }), terms]] : [];
  });

export const renterFacts = (format: Format, { contract }: Rental): RentalFact[] => [
  [format.t('rental.renterName'), renterText(format, contract)],
  [format.t('rental.renterLicence'), contract.renterLicence],
  [format.t('rental.renterContact'), contract.renterContact],
  [format.t('rental.lessor.address'), contract.renterAddress],
];

/** Empty until the vehicle is back. */
export function closingFacts(
  { t, distance }: Format,
  { contract, vehicle }: Rental,
  reports: ConditionReport[],
): RentalFact[] {
  const covered = rentalDistance(contract, reports);
  if (covered)
    return (['start', 'end', 'driven', 'extra'] as const).map((name) => [
      t(`rental.distance.${name}`),
      distance(covered[name], vehicle.distanceUnit),
    ]);
  return reportOfPhase(reports, 'return') ? [[t('rental.distance.extra'), t('rental.noCheckout')]] : [];
}
