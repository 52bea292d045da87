import type { Rental } from '@/db/reads/rentals';
import { dayPart, type RentalContract, rentalDistance, timePart } from '@/domain/rentals/contracts';
import type { Format } from '@/i18n/format';

export const dateTimeText = ({ day, clockTime }: Format, wallTime: string) =>
  `${day(dayPart(wallTime))}, ${clockTime(timePart(wallTime))}`;

export const overlapText = (
  format: Format,
  { renterName, start, end }: Pick<RentalContract, 'renterName' | 'start' | 'end'>,
) =>
  format.t('rental.overlap', { name: renterName, start: dateTimeText(format, start), end: dateTimeText(format, end) });

type Fact = [label: string, value: string];

export const allowanceFact = ({ t, distance }: Format, { contract: { allowance }, vehicle }: Rental): Fact => [
  t('rental.allowance'),
  allowance === null ? t('rental.unlimited') : distance(allowance, vehicle.distanceUnit),
];

/** The same on the screen and in the PDF. */
export function contractTerms(format: Format, rental: Rental): Fact[] {
  const { t, money } = format;
  const { contract } = rental;
  return [
    [t('rental.start'), dateTimeText(format, contract.start)],
    [t('rental.end'), dateTimeText(format, contract.end)],
    [t('rental.price'), money(contract.price)],
    [t('rental.deposit'), money(contract.deposit)],
    allowanceFact(format, rental),
    [t('rental.schedule.label'), t(`rental.schedule.${contract.schedule}`)],
  ];
}

export const renterFacts = ({ t }: Format, { contract }: Rental): Fact[] => [
  [t('rental.renterName'), contract.renterName],
  [t('rental.renterLicence'), contract.renterLicence],
  [t('rental.renterContact'), contract.renterContact],
];

/** Empty until the vehicle is back. */
export function closingFacts({ t, distance }: Format, { contract, reports, vehicle }: Rental): Fact[] {
  const covered = rentalDistance(contract, reports);
  if (covered)
    return (['start', 'end', 'driven', 'extra'] as const).map((name) => [
      t(`rental.distance.${name}`),
      distance(covered[name], vehicle.distanceUnit),
    ]);
  return reports.some(({ phase }) => phase === 'return') ? [[t('rental.distance.extra'), t('rental.noCheckout')]] : [];
}
