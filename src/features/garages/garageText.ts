import { type Garage, GARAGE_SERVICES } from '@/domain/garages/garages';
import { openingLines } from '@/domain/garages/openingHours';
import { plusDays } from '@/domain/measures/calendar';
import type { Format } from '@/i18n/format';

const A_SUNDAY = '2023-01-01';

export const garageName = ({ t }: Format, { name }: Pick<Garage, 'name'>) => name || t('garages.unnamed');

/** A service that a newer server knows and this app doesn't is left out. */
export const serviceNames = ({ t }: Format, { services }: Pick<Garage, 'services'>) =>
  GARAGE_SERVICES.filter((service) => services.includes(service)).map((service) => t(`garages.services.${service}`));

export function hoursText({ t, locale }: Format, { hours }: Pick<Garage, 'hours'>) {
  const weekdays = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });
  const lines = openingLines(hours, {
    weekday: (dayOfWeek) => weekdays.format(new Date(plusDays(A_SUNDAY, dayOfWeek))),
    closed: t('garages.hours.closed'),
    always: t('garages.hours.always'),
    publicHolidays: t('garages.hours.publicHolidays'),
    schoolHolidays: t('garages.hours.schoolHolidays'),
  });
  return lines.join('\n') || t('garages.hours.unknown');
}
