import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Footnote } from '@/components/display/Footnote';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import type { Db } from '@/db/connection';
import { roundsAround } from '@/db/reads/reminderRounds';
import { doneReminders, openReminders } from '@/db/reads/reminders';
import type { Day } from '@/domain/measures/calendar';
import { addEntry, editEntry } from '@/features/entries';
import { useFirstAnswer } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { DoneRow } from '../components/DoneRow';
import { ReminderCard } from '../components/ReminderCard';
import { snooze } from '../reminderActions';
import { reminderTitle } from '../reminderText';

const HISTORY_SHOWN = 20;

/** A link to a reminder that is done leads to the one that followed it. */
async function reminderWithHistory(db: Db, { id, today }: { id: string; today: Day }) {
  const rounds = await roundsAround(db, id);
  const latest = rounds.at(-1);
  if (!latest) return null;
  const { vehicleId, id: latestId } = latest;
  const open = (await openReminders(db, { today, vehicleId })).find((reminder) => reminder.id === latestId);
  return {
    latest,
    open,
    history: await doneReminders(db, { vehicleId, ids: rounds.map((round) => round.id), limit: HISTORY_SHOWN }),
  };
}

export function ReminderScreen() {
  const format = useFormat();
  const { t, today } = format;
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useLog(reminderWithHistory, { id, today });
  const wasDeleted = !!useFirstAnswer(found) && found === null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (wasDeleted && isFocused) leaveScreen();
  }, [wasDeleted, isFocused]);
  if (!found) return <MissingPage record={wasDeleted ? undefined : found} />;
  const { latest, open, history } = found;

  return (
    <Page title={reminderTitle(format, latest)}>
      <ScrollArea>
        {open && <ReminderCard reminder={open} />}
        {open && !open.vehicle.archived && (
          <>
            {open.dueOdometer !== null && (
              <LinkRow
                icon="speedometer-outline"
                label={t('odometer.update')}
                value={format.distance(open.vehicle.currentOdometer, open.vehicle.distanceUnit)}
                onPress={() => addEntry('reading', { vehicleId: open.vehicleId })}
              />
            )}
            {open.paperId && (
              <LinkRow
                icon="document-text-outline"
                label={t('papers.title')}
                onPress={() => router.navigate({ pathname: '/papers', params: { vehicleId: open.vehicleId } })}
              />
            )}
            <LinkRow icon="alarm-outline" label={t('reminder.snooze')} onPress={() => snooze(open)} />
            <LinkRow
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => editEntry({ kind: 'reminder', id: open.id })}
            />
          </>
        )}
        <SectionHeading title={t('reminder.history')} />
        {history.length === 0 && <Footnote>{t('reminder.noHistoryText')}</Footnote>}
        {history.map((done) => (
          <DoneRow key={done.id} done={done} />
        ))}
      </ScrollArea>
    </Page>
  );
}
