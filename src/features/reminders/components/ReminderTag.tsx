import { StateTag } from '@/components/display/StateTag';
import type { Urgency } from '@/domain/reminders/reminderOutlook';
import { useFormat } from '@/store/selectors';

export const MOODS = { upcoming: 'muted', due: 'due', overdue: 'bad' } as const;

/** With `name` it also says which reminder. */
export function ReminderTag({ state, name }: { state: Urgency; name?: string }) {
  const { t } = useFormat();
  const label = t(`reminder.state.${state}`);
  return <StateTag mood={MOODS[state]} label={name ? `${name} · ${label}` : label} />;
}

/** For a reminder of an archived or sold vehicle. */
export function StoppedTag() {
  const { t } = useFormat();
  return <StateTag mood="muted" label={t('reminder.stopped')} />;
}
