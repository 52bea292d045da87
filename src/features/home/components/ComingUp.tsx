import { router } from 'expo-router';

import { AppIcon } from '@/components/display/AppIcon';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { PermissionNotice } from '@/features/alerts';
import { editEntry, TOPIC_ICONS } from '@/features/entries';
import { openReminder, reminderOutline, ReminderTag, reminderTitle, StarterOffer } from '@/features/reminders';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { DashboardFigures } from '../dashboardFigures';

export function ComingUp({
  figures: { vehicle, showsAll, names, reminders, payments },
}: {
  figures: DashboardFigures;
}) {
  const format = useFormat();
  const { t } = format;
  const openAll = () => router.navigate('/reminders');
  const nameOf = (id: string) => (showsAll || id !== vehicle.id) && names[id];
  return (
    <>
      <SectionHeading title={t('home.comingUp')} onPress={openAll} />
      {reminders.listed.map((reminder) => (
        <EntryRow
          key={reminder.id}
          icon={TOPIC_ICONS[reminder.type]}
          title={reminderTitle(format, reminder)}
          detail={joinDetails(nameOf(reminder.vehicleId), reminderOutline(format, reminder))}
          figure={<ReminderTag state={reminder.outlook.state} />}
          onPress={() => openReminder(reminder.id)}
        />
      ))}
      {reminders.moreOverdue > 0 && (
        <EntryRow
          icon="alert-circle-outline"
          title={t('home.moreOverdue', { count: reminders.moreOverdue })}
          figure={<AppIcon name="chevron-forward" />}
          onPress={openAll}
        />
      )}
      {payments.map(({ id, vehicleId, seriesId, category, note, date, amount }) => (
        <EntryRow
          key={id}
          icon="repeat-outline"
          title={t(`category.${category}`)}
          detail={joinDetails(nameOf(vehicleId), format.relativeDay(date), note)}
          figure={format.money(amount)}
          onPress={() => seriesId && editEntry({ kind: 'series', id: seriesId })}
        />
      ))}
      {!reminders.hasOwn && <StarterOffer vehicleId={vehicle.id} />}
      {reminders.listed.length > 0 && <PermissionNotice />}
    </>
  );
}
