import { View } from 'react-native';

import { LabelledFigure } from '@/components/display/LabelledFigure';
import { NoticeBox } from '@/components/display/NoticeBox';
import { TintBox } from '@/components/display/TintBox';
import { showMenu } from '@/components/overlay/askChoice';
import type { Db } from '@/db/connection';
import { markedReadings } from '@/db/reads/readings';
import { totalCost } from '@/db/reads/totals';
import type { VehicleRow } from '@/db/schema';
import { saleOf } from '@/domain/vehicles/sale';
import { editReading } from '@/features/entries';
import { SaleNotice } from '@/features/sale';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { unarchive } from '../vehicleActions';
import { fullName, makeAndModel, valueText, VehicleIdentity } from './VehicleIdentity';

async function vehicleSummaryOf(db: Db, vehicleId: string) {
  const [{ amount }, marked] = await Promise.all([totalCost(db, { vehicleId }), markedReadings(db, { vehicleId })]);
  return { total: amount, marked };
}

export function VehicleSummary({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t, distance } = format;
  const summary = useLog(vehicleSummaryOf, vehicle.id);
  const { year, fuel, secondFuel, plate, distanceUnit, archived } = vehicle;
  const fuels = [fuel, secondFuel].flatMap((each) => (each ? t(`fuel.${each}`) : [])).join(' + ');
  const marked = summary?.marked ?? [];
  const value = valueText(format, vehicle);
  const isSold = !!saleOf(vehicle);
  const review = () =>
    showMenu(
      t('odometer.marked'),
      marked.map((reading) => ({
        label: distance(reading.odometer, distanceUnit),
        detail: format.day(reading.date),
        run: () => editReading(vehicle.id, reading),
      })),
    );

  return (
    <>
      <View className="flex-row px-4 py-3">
        <VehicleIdentity
          vehicle={vehicle}
          detail={joinDetails(fullName(vehicle) !== makeAndModel(vehicle) && makeAndModel(vehicle), year, fuels)}
          plate={plate}
        />
      </View>
      <TintBox className="mx-4 mb-1">
        <LabelledFigure label={t('field.odometer')} value={distance(vehicle.currentOdometer, distanceUnit)} />
        <LabelledFigure label={t('vehicle.totalCost')} value={summary ? format.money(summary.total) : ' '} />
        <LabelledFigure
          label={t(isSold ? 'sale.price' : 'vehicle.shortValue')}
          value={value}
          explanation={value === NO_FIGURE && t('trends.noValue')}
        />
      </TintBox>
      <SaleNotice vehicle={vehicle} />
      {archived && !isSold && (
        <NoticeBox
          mood="accent"
          icon="archive-outline"
          text={t('refusal.archived')}
          actions={[{ label: t('vehicle.unarchive'), onPress: () => unarchive(vehicle.id) }]}
        />
      )}
      {!archived && marked.length > 0 && (
        <NoticeBox
          text={t('odometer.markedCount', { count: marked.length })}
          actions={[{ label: t('odometer.review'), onPress: review }]}
        />
      )}
    </>
  );
}
