import { useLocalSearchParams } from 'expo-router';

import { NothingHere } from '@/components/messages';
import { Page } from '@/components/Page';
import { PagedList, usePaging } from '@/components/PagedList';
import { doneReminders } from '@/db/reads/reminders';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

import { DoneRow } from '../components/DoneRow';

export function HistoryScreen() {
  const { t } = useFormat();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const paging = usePaging();
  return (
    <Page title={t('reminder.history')}>
      <PagedList
        items={useLog(doneReminders, { vehicleId, limit: paging.limit })}
        paging={paging}
        empty={
          <NothingHere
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
