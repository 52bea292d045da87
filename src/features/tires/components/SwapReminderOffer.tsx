import { tryWrite } from '@/components/actions/tryAction';
import { NoticeBox } from '@/components/display/NoticeBox';
import { LinkRow } from '@/components/lists/LinkRow';
import { addSwapReminder } from '@/db/commands/tires';
import { openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { isSeasonalSwap } from '@/domain/maintenance/tires';
import { askToNotify } from '@/features/alerts';
import { defaultLeads, openReminder, reminderStatus, reminderTitle } from '@/features/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

export function SwapReminderOffer({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t, today } = format;
  const open = useLog(openReminders, { today, vehicleId: vehicle.id });
  if (!open) return null;

  const reminder = open.find(isSeasonalSwap);
  if (reminder)
    return (
      <LinkRow
        icon="notifications-outline"
        label={reminderTitle(format, reminder)}
        value={reminderStatus(format, reminder)}
        onPress={() => openReminder(reminder.id)}
      />
    );

  async function accept() {
    const basics = { ...defaultLeads(vehicle.distanceUnit), vehicleId: vehicle.id, title: t('tires.swap') };
    if (await tryWrite((tx) => addSwapReminder(tx, basics))) askToNotify();
  }
  return (
    <NoticeBox
      mood="accent"
      icon="notifications-outline"
      text={t('tires.swapOffer')}
      actions={[{ label: t('tires.remindMe'), onPress: accept }]}
    />
  );
}
