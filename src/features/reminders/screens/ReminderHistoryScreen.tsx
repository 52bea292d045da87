import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { doneReminders } from '@/db/reads/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { DoneRow } from '../components/DoneRow';

export function ReminderHistoryScreen() {
  const { t } = useFormat();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const paging = usePaging();
  return (
    <Page title={t('reminder.history')}>
      <PagedList
        items={useLog(doneReminders, { vehicleId, limit: paging.limit })}
        paging={paging}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('reminder.noHistoryTitle')}
            text={t('reminder.noHistoryText')}
          />
        }
        row={(done) => <DoneRow done={done} />}
      />
    </Page>
  );
}
