import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { EmptyState } from '@/components/display/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { searchText } from '@/domain/input/searchText';
import { hasInterval } from '@/domain/reminders/reminderSchedule';
import { PermissionNotice } from '@/features/alerts';
import { addEntry } from '@/features/entries';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { reminderTitle } from '../reminderText';
import { ReminderRow } from './ReminderRow';
import { ReminderTag } from './ReminderTag';
import { openStarter } from './StarterOffer';

type Props = { vehicle?: VehicleRow | null; header?: ReactElement; search?: string | null };

/** Without a vehicle it lists the reminders of all those in use. */
export function ReminderList({ vehicle, header, search }: Props) {
  const format = useFormat();
  const { t, today } = format;
  const vehicleId = vehicle?.id;
  const open = useLog(openReminders, { today, vehicleId });
  const hasSeveralVehicles = (useVehicles() ?? []).filter(({ archived }) => !archived).length > 1;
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
      {!!open?.length && !vehicle?.archived && <PermissionNotice />}
    </>
  );
  const footer = (
    <View className="mt-2">
      <ActionButton
        look="plain"
        label={t('reminder.history')}
        onPress={() => router.navigate({ pathname: '/reminder/history', params: { vehicleId } })}
      />
      {hasSeveralVehicles && !vehicle?.archived && open?.some(hasInterval) && (
        <ActionButton
          look="plain"
          label={t('reminderCopy.open')}
          onPress={() =>
            router.navigate({ pathname: '/reminder/copy', params: { vehicleId: open.find(hasInterval)?.vehicleId } })
          }
        />
      )}
    </View>
  );
  const heading = ({ outlook: { state } }: OpenReminder, previous?: OpenReminder) =>
    !vehicle?.archived &&
    state !== previous?.outlook.state && (
      <View role="heading" className="flex-row px-4 pb-0.5 pt-3">
        <ReminderTag state={state} />
      </View>
    );

  return (
    <>
      <PagedList
        items={matching}
        header={top}
        empty={empty}
        footer={open && footer}
        heading={heading}
        row={(reminder) => <ReminderRow reminder={reminder} namesVehicle={!vehicle && hasSeveralVehicles} />}
      />
      {!vehicle?.archived && (
        <FloatingPill label={t('reminder.add')} onPress={() => addEntry('reminder', { vehicleId })} />
      )}
    </>
  );
}
