import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';
import { EntryRow } from '@/components/lists/EntryRow';
import type { OpenReminder } from '@/db/reads/reminders';
import { TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { markDone, openReminder, reminderMenu } from '../reminderActions';
import { duePoint, intervalText, reminderStatus, reminderTitle } from '../reminderText';
import { MOODS, ReminderTag } from './ReminderTag';

export function ReminderCard({ reminder, opens = true }: { reminder: OpenReminder; opens?: boolean }) {
  const format = useFormat();
  const { t } = format;
  const { vehicle, outlook, snoozedUntil } = reminder;
  const title = reminderTitle(format, reminder);
  const snoozed =
    snoozedUntil && snoozedUntil > format.today && t('reminder.snoozedUntil', { date: format.nearDay(snoozedUntil) });

  return (
    <View role="group" aria-label={title} className="mx-4 mt-3 rounded-xl border border-line bg-surface pb-3 pt-1">
      <EntryRow
        icon={TOPIC_ICONS[reminder.type]}
        title={title}
        detail={joinDetails(vehicle.name, intervalText(format, reminder, vehicle.distanceUnit))}
        figure={<ReminderTag state={outlook.state} />}
        onPress={opens ? () => openReminder(reminder.id) : undefined}
        onMenu={vehicle.archived ? undefined : () => reminderMenu(reminder)}
      />
      <View className="gap-3 px-4">
        <ProgressBar share={outlook.progress} mood={MOODS[outlook.state]} />
        <View className="flex-row flex-wrap items-center gap-2">
          <View accessible className="max-w-full grow basis-32">
            <AppText size="small" weight="strong">
              {reminderStatus(format, reminder)}
            </AppText>
            <AppText size="caption" tone="muted">
              {joinDetails(duePoint(format, reminder), snoozed)}
            </AppText>
          </View>
          {!vehicle.archived && (
            <ActionButton
              look="tint"
              label={t('reminder.markDone')}
              onPress={() => markDone(reminder)}
              className="max-w-full"
            />
          )}
        </View>
      </View>
    </View>
  );
}
