import { router } from 'expo-router';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import type { OpenReminder } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { saleOf } from '@/domain/vehicles/sale';
import { ReminderTag, reminderTitle } from '@/features/reminders';
import { VehicleStageTag } from '@/features/rentals/deferred';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { valueText, VehicleIdentity } from '../components/VehicleIdentity';

/** A fleet gets `compact` ones, so that more fit on a screen. */
export function VehicleCard({
  vehicle,
  next,
  compact,
}: {
  vehicle: VehicleRow;
  compact: boolean;
  next?: OpenReminder;
}) {
  const format = useFormat();
  const { t } = format;
  const open = () => router.navigate({ pathname: '/vehicle/[id]', params: { id: vehicle.id } });
  const odometer = format.distance(vehicle.currentOdometer, vehicle.distanceUnit);
  const value = valueText(format, vehicle);
  const tags = (
    <>
      {next && !(compact && next.outlook.state === 'upcoming') && (
        <ReminderTag state={next.outlook.state} name={reminderTitle(format, next)} />
      )}
      <View className="max-w-full">
        <VehicleStageTag vehicleId={vehicle.id} />
      </View>
    </>
  );
  if (compact)
    return (
      <TouchTarget onPress={open} className="mx-4 mt-2 flex-row rounded-xl bg-surface px-3 py-2">
        <VehicleIdentity
          compact
          vehicle={vehicle}
          detail={joinDetails(vehicle.plate, odometer, value !== NO_FIGURE && value)}
        >
          {tags}
        </VehicleIdentity>
      </TouchTarget>
    );

  return (
    <TouchTarget onPress={open} className="mx-4 mt-3 rounded-xl bg-surface p-4">
      <View className="flex-row items-center border-b border-line pb-3">
        <VehicleIdentity vehicle={vehicle} detail={vehicle.plate}>
          {tags}
        </VehicleIdentity>
        <View className="hidden min-[360px]:flex">
          <AppIcon name="chevron-forward" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 pt-3">
        <LabelledFigure className="basis-24" label={t('field.odometer')} value={odometer} />
        <LabelledFigure
          className="basis-24"
          label={t(saleOf(vehicle) ? 'sale.price' : 'vehicle.estimatedValue')}
          value={value}
        />
      </View>
    </TouchTarget>
  );
}
