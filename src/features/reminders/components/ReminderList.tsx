import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { EmptyState } from '@/components/display/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { searchText } from '@/domain/input/searchText';
import { PermissionNotice } from '@/features/alerts';
import { addEntry } from '@/features/entries';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { reminderTitle } from '../reminderText';
import { ReminderCard } from './ReminderCard';
import { openStarter } from './StarterOffer';

type Props = { vehicle?: VehicleRow | null; header?: ReactElement; search?: string | null };

/** Without a vehicle it lists the reminders of all those in use. */
export function ReminderList({ vehicle, header, search }: Props) {
  const format = useFormat();
  const { t, today } = format;
  const vehicleId = vehicle?.id;
  const open = useLog(openReminders, { today, vehicleId });
  const matching = search
    ? open?.filter((reminder) => searchText(reminderTitle(format, reminder)).includes(searchText(search)))
    : open;

  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t(search ? 'common.noMatches' : 'reminder.emptyTitle')}
      text={t(search ? 'common.noMatchesText' : 'reminder.emptyText')}
    >
      {!search && !vehicle?.archived && (
        <ActionButton look="tint" label={t('starter.open')} onPress={() => openStarter(vehicleId)} />
      )}
    </EmptyState>
  );
  const top = (
    <>
      {header}
      {!!open?.length && <PermissionNotice />}
    </>
  );
  const history = (
    <ActionButton
      look="plain"
      className="mt-2"
      label={t('reminder.history')}
      onPress={() => router.navigate({ pathname: '/reminder/history', params: { vehicleId } })}
    />
  );

  return (
    <>
      <PagedList
        items={matching}
        header={top}
        empty={empty}
        footer={open && history}
        row={(reminder) => <ReminderCard reminder={reminder} />}
      />
      {!vehicle?.archived && (
        <FloatingPill label={t('reminder.add')} onPress={() => addEntry('reminder', { vehicleId })} />
      )}
    </>
  );
}
