import type { IconName } from '@/components/display/AppIcon';
import type { DeletedItem } from '@/db/reads/deletedEntries';
import type { Day } from '@/domain/measures/calendar';
import { dayPart, isErased } from '@/domain/rentals/contracts';
import { TOPIC_ICONS } from '@/features/entries';
import { fuelIconOf, wordingOf } from '@/features/fuel';
import { PAPER_ICONS, paperTitle } from '@/features/papers';
import { reminderTitle } from '@/features/reminders';
import { type Format, joinDetails } from '@/i18n/format';
import { tireSetName, visitTitle } from '@/i18n/workText';

type Description = { icon: IconName; title: string; date?: Day | null; cents?: number | null };

export function describeDeleted(format: Format, { entry: { kind, record }, vehicle }: DeletedItem): Description {
  const { t } = format;
  switch (kind) {
    case 'fill':
      return {
        icon: fuelIconOf(record.fuel),
        title: joinDetails(t(`home.quick.${wordingOf(record.fuel)}`), format.quantity(record.quantity, record.fuel)),
        date: record.date,
        cents: record.total,
      };
    case 'job':
      return {
        icon: TOPIC_ICONS[record.type],
        title: visitTitle(format, record),
        date: record.date,
        cents: record.cost,
      };
    case 'expense':
      return {
        icon: TOPIC_ICONS[record.category],
        title: t(`category.${record.category}`),
        date: record.date,
        cents: record.amount,
      };
    case 'series':
      return {
        icon: 'repeat-outline',
        title: joinDetails(t(`category.${record.category}`), t(`repeat.${record.repeat}`)),
        date: record.startDate,
        cents: record.prices.at(-1)?.amount,
      };
    case 'reading':
      return {
        icon: 'speedometer-outline',
        title: format.distance(record.odometer, vehicle?.distanceUnit ?? 'km'),
        date: record.date,
      };
    case 'reminder':
      return { icon: 'notifications-outline', title: reminderTitle(format, record), date: record.dueDate };
    case 'contract':
      return {
        icon: 'key-outline',
        title: isErased(record) ? t('rental.erase.renter') : record.renterName,
        date: dayPart(record.start),
        cents: record.price,
      };
    case 'payment':
      return {
        icon: 'cash-outline',
        title: t(record.amount < 0 ? 'rental.receipt.refund' : 'rental.receipt.payment'),
        date: record.date,
        cents: record.amount,
      };
    case 'charge':
      return {
        icon: 'pricetag-outline',
        title: record.label || t(`rental.charge.type.${record.type}`),
        cents: record.amount,
      };
    case 'payout':
      return {
        icon: 'cash-outline',
        title: joinDetails(t('rental.payout.name'), record.platform),
        date: record.date,
        cents: record.gross - record.fees,
      };
    case 'paper':
      return { icon: PAPER_ICONS[record.type], title: paperTitle(format, record), date: record.expiresOn };
    case 'tireSet':
      return { icon: TOPIC_ICONS.tires, title: tireSetName(format, record) };
    case 'ownGarage':
      return { icon: 'storefront-outline', title: record.name };

    default:
      return { icon: 'trash-outline', title: t('common.deleted') };
  }
}
