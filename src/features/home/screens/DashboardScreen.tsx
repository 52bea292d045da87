import { router } from 'expo-router';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { showMenu } from '@/components/overlay/askChoice';
import type { Db } from '@/db/connection';
import { expensePage } from '@/db/reads/expenses';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { openReminders } from '@/db/reads/reminders';
import { totalCost } from '@/db/reads/totals';
import { allVehicles } from '@/db/reads/vehicles';
import { type Day, monthOf } from '@/domain/measures/calendar';
import { SyncNotice } from '@/features/account';
import { PermissionNotice } from '@/features/alerts';
import { addEntry, TOPIC_ICONS } from '@/features/entries';
import { ExpenseRow } from '@/features/expenses';
import { openReminder, reminderOutline, ReminderTag, reminderTitle, StarterOffer } from '@/features/reminders';
import { FirstVehicle } from '@/features/vehicles';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { activeAmong } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { MonthSummary } from '../components/MonthSummary';
import { VehicleSwitch } from '../components/VehicleSwitch';
import { quickEntries } from '../quickEntries';

const REMINDERS_SHOWN = 3;
const EXPENSES_SHOWN = 5;

async function dashboardOf(db: Db, { activeId, today }: { activeId: string | null; today: Day }) {
  const vehicle = activeAmong(await allVehicles(db), activeId);
  if (!vehicle) return null;
  const vehicleId = vehicle.id;
  return {
    vehicle,
    total: (await totalCost(db, { from: monthOf(today), to: monthOf(today) })).amount,
    fuels: await fuelSummaries(db, vehicleId),
    reminders: (await openReminders(db, { today, vehicleId })).slice(0, REMINDERS_SHOWN),
    expenses: await expensePage(db, { vehicleId, limit: EXPENSES_SHOWN }),
  };
}

export function DashboardScreen() {
  const format = useFormat();
  const { t, today } = format;
  const dashboard = useLog(dashboardOf, { activeId: useStored((state) => state.settings.activeVehicleId), today });
  if (!dashboard) {
    return (
      <Page tab title={dashboard === null && t('app.name')}>
        <ScrollArea>
          <SyncNotice />
          {dashboard === null && <FirstVehicle />}
        </ScrollArea>
      </Page>
    );
  }

  const { vehicle, total, fuels, reminders, expenses } = dashboard;
  const vehicleId = vehicle.id;
  const reading = format.distance(vehicle.currentOdometer, vehicle.distanceUnit);
  const openVehicle = (tab: string) => router.navigate({ pathname: '/vehicle/[id]', params: { id: vehicleId, tab } });
  const add = () =>
    showMenu(t('common.add'), [
      ...quickEntries(format, vehicle),
      { icon: 'speedometer-outline', label: t('odometer.update'), run: () => addEntry('reading', { vehicleId }) },
    ]);
  const odometer = (
    <TouchTarget
      aria-label={`${t('odometer.update')}, ${reading}`}
      onPress={() => addEntry('reading', { vehicleId })}
      className="flex-row items-center gap-1.5 pr-3"
    >
      <AppIcon name="speedometer-outline" size={16} />
      <AppText size="small" tone="muted">
        {reading}
      </AppText>
    </TouchTarget>
  );

  return (
    <Page tab title={<VehicleSwitch vehicle={vehicle} />} actions={odometer}>
      <ScrollArea>
        <SyncNotice />
        <MonthSummary vehicle={vehicle} total={total} fuels={fuels} />
        {vehicle.sample && (
          <NoticeBox
            mood="accent"
            icon="flask-outline"
            text={t('home.sample')}
            actions={[{ label: t('home.openSample'), onPress: () => openVehicle('fuel') }]}
          />
        )}
        <SectionDivider />
        <SectionHeading title={t('home.comingUp')} onPress={() => router.navigate('/reminders')} />
        {reminders.length === 0 && <StarterOffer vehicleId={vehicleId} />}
        {reminders.map((reminder) => (
          <EntryRow
            key={reminder.id}
            icon={TOPIC_ICONS[reminder.type]}
            title={reminderTitle(format, reminder)}
            detail={reminderOutline(format, reminder)}
            figure={<ReminderTag state={reminder.outlook.state} />}
            onPress={() => openReminder(reminder.id)}
          />
        ))}
        {reminders.length > 0 && <PermissionNotice />}
        <SectionDivider />
        <SectionHeading title={t('home.latestExpenses')} onPress={() => openVehicle('expenses')} />
        {expenses.length === 0 && <Footnote>{t('home.noExpenses')}</Footnote>}
        {expenses.map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} date={format.compactDay(expense.date)} lined={false} />
        ))}
      </ScrollArea>
      <FloatingPill label={t('common.add')} onPress={add} />
    </Page>
  );
}
