import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';
import { EntryRow } from '@/components/lists/EntryRow';
import type { OpenReminder } from '@/db/reads/reminders';
import { watchedInterval } from '@/domain/reminders/reminderSchedule';
import { TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { markDone, reminderMenu } from '../reminderActions';
import { duePoint, intervalText, reminderStatus, reminderTitle, snoozeText } from '../reminderText';
import { MOODS, ReminderTag, StoppedTag } from './ReminderTag';

export function ReminderCard({ reminder }: { reminder: OpenReminder }) {
  const format = useFormat();
  const { t } = format;
  const { vehicle, outlook } = reminder;
  const title = reminderTitle(format, reminder);

  return (
    <View role="group" aria-label={title} className="mx-4 mt-3 rounded-xl border border-line bg-surface pb-3 pt-1">
      <EntryRow
        icon={TOPIC_ICONS[reminder.type]}
        title={title}
        detail={joinDetails(
          vehicle.name,
          vehicle.plate,
          intervalText(format, watchedInterval(reminder), vehicle.distanceUnit),
        )}
        figure={vehicle.archived ? <StoppedTag /> : <ReminderTag state={outlook.state} />}
        onMenu={vehicle.archived ? undefined : () => reminderMenu(reminder)}
      />
      {!vehicle.archived && (
        <View className="gap-3 px-4">
          <ProgressBar share={outlook.progress} mood={MOODS[outlook.state]} />
          <View className="flex-row flex-wrap items-center gap-2">
            <View accessible className="max-w-full grow basis-32">
              <AppText size="small" weight="strong">
                {reminderStatus(format, reminder)}
              </AppText>
              <AppText size="caption" tone="muted">
                {joinDetails(duePoint(format, reminder), snoozeText(format, reminder))}
              </AppText>
            </View>
            <ActionButton
              look="tint"
              label={t('reminder.markDone')}
              onPress={() => markDone(reminder)}
              className="max-w-full"
            />
          </View>
        </View>
      )}
    </View>
  );
}
