import { router } from 'expo-router';
import { shallowEqual } from 'react-redux';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { NoticeBox } from '@/components/display/NoticeBox';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { showMenu } from '@/components/overlay/askChoice';
import { deferredCode } from '@/deferred/deferredCode';
import { addEntry, newEntryHref } from '@/features/entries';
import { RentalsToday } from '@/features/rentals';
import { FirstVehicle } from '@/features/vehicles';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { ComingUp } from '../components/ComingUp';
import { LatestExpenses } from '../components/LatestExpenses';
import { MonthSummary } from '../components/MonthSummary';
import { VehicleSwitch } from '../components/VehicleSwitch';
import { dashboardFigures, selectDashboardQuery } from '../dashboardFigures';
import { quickEntries } from '../quickEntries';

const SyncNotice = deferredCode.onceLoaded((code) => code.SyncNotice);
const ScreenPreloader = deferredCode.onceLoaded((code) => code.ScreenPreloader);

export function DashboardScreen() {
  const format = useFormat();
  const { t } = format;
  const dashboard = useLog(dashboardFigures, useStored(selectDashboardQuery, shallowEqual));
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

  const { vehicle, showsAll, total, fuels } = dashboard;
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
    <Page tab title={<VehicleSwitch vehicle={showsAll ? null : vehicle} />} actions={!showsAll && odometer}>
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
        <RentalsToday vehicleId={showsAll ? null : vehicleId} />
        <SectionDivider />
        <ComingUp figures={dashboard} />
        <SectionDivider />
        <SectionHeading
          title={t('home.latestExpenses')}
          onPress={() => (showsAll ? router.navigate('/costs') : openVehicle('expenses'))}
        />
        <LatestExpenses figures={dashboard} />
      </ScrollArea>
      <FloatingPill label={t('common.add')} onPress={add} />
      <ScreenPreloader href={newEntryHref('fill', { vehicleId, fuel: vehicle.fuel })} />
    </Page>
  );
}
