import { SyncStarter } from '@/features/account/deferred';
import { AlertScheduler } from '@/features/alerts/deferred';
import { reminderAlerts } from '@/features/reminders/deferred';
import { paymentAlerts } from '@/features/rentals/deferred';
import { WidgetUpdater } from '@/features/widgets';
import { useStored } from '@/store/appStore';

import { ClockWatcher } from './ClockWatcher';

export function BackgroundTasks() {
  const isOpen = useStored(({ runtime, account }) => runtime.logStatus === 'open' && account.profileKey !== null);
  return (
    <>
      {isOpen && <ClockWatcher />}
      {isOpen && <AlertScheduler sources={[reminderAlerts, paymentAlerts]} />}
      <SyncStarter />
      <WidgetUpdater />
    </>
  );
}
