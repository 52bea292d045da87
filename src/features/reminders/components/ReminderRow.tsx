import { View } from 'react-native';

import { AppIcon } from '@/components/display/AppIcon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { EntryRow } from '@/components/lists/EntryRow';
import type { OpenReminder } from '@/db/reads/reminders';
import { TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { markDone, openReminder, reminderMenu } from '../reminderActions';
import { intervalText, reminderOutline, reminderTitle, snoozeText } from '../reminderText';
import { MOODS, StoppedTag } from './ReminderTag';

export function ReminderRow({ reminder, namesVehicle }: { reminder: OpenReminder; namesVehicle: boolean }) {
  const format = useFormat();
  const { vehicle, outlook } = reminder;
  const title = reminderTitle(format, reminder);
  const actions = !vehicle.archived && {
    figure: <AppIcon name="checkmark-circle-outline" size={30} tone="accent" />,
    figureAction: { label: format.t('reminder.markDone'), onPress: () => markDone(reminder) },
    onMenu: () => reminderMenu(reminder),
  };
  const lines = [
    namesVehicle && joinDetails(vehicle.name, vehicle.plate),
    vehicle.archived
      ? intervalText(format, reminder, vehicle.distanceUnit)
      : joinDetails(reminderOutline(format, reminder), snoozeText(format, reminder)),
  ];

  return (
    <View role="group" aria-label={title}>
      <EntryRow
        lined
        icon={TOPIC_ICONS[reminder.type]}
        title={title}
        detail={lines.filter(Boolean).join('\n')}
        onPress={() => openReminder(reminder.id)}
        figure={<StoppedTag />}
        {...actions}
      >
        {!namesVehicle && !vehicle.archived && <ProgressBar share={outlook.progress} mood={MOODS[outlook.state]} />}
      </EntryRow>
    </View>
  );
}
