import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton, FloatingPill } from '@/components/buttons';
import { NothingHere } from '@/components/messages';
import { PagedList } from '@/components/PagedList';
import { openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { searchText } from '@/domain/searchText';
import { PermissionNotice } from '@/features/alerts';
import { addEntry } from '@/features/entries';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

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
    <NothingHere
      icon="notifications-outline"
      title={t(search ? 'common.noMatches' : 'reminder.emptyTitle')}
      text={t(search ? 'common.noMatchesText' : 'reminder.emptyText')}
    >
      {!search && !vehicle?.archived && (
        <ActionButton look="tint" label={t('starter.open')} onPress={() => openStarter(vehicleId)} />
      )}
    </NothingHere>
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
