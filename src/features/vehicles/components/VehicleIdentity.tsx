import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { StateTag } from '@/components/display/StateTag';
import { StoredImage } from '@/components/display/StoredImage';
import type { VehicleRow } from '@/db/schema';
import { residualValue } from '@/domain/vehicles/residualValue';
import { type Format, NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

export const makeAndModel = ({ make, model }: VehicleRow) => `${make} ${model}`.trim();

/** A name of the user's own comes before the make and model. */
export const fullName = (vehicle: VehicleRow) =>
  [vehicle.model, vehicle.make].includes(vehicle.name) ? makeAndModel(vehicle) : vehicle.name;

export function valueText({ roundMoney, today }: Format, vehicle: VehicleRow) {
  const value = residualValue(vehicle, vehicle.currentOdometer, today);
  return value === null ? NO_FIGURE : roundMoney(value);
}

export function VehicleIdentity({
  vehicle,
  detail,
  children,
}: {
  vehicle: VehicleRow;
  detail: string;
  children?: ReactNode;
}) {
  const { t } = useFormat();
  const drawing = <AppIcon name="car-sport" size={40} tone="accent" />;
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
      <View className="h-[68px] w-[88px] items-center justify-center overflow-hidden rounded-xl bg-accent-tint">
        {vehicle.photoId ? <StoredImage file={{ id: vehicle.photoId }} standIn={drawing} /> : drawing}
      </View>
      <View className="max-w-full grow basis-28 gap-0.5">
        <AppText size="heading" weight="heavy">
          {fullName(vehicle)}
        </AppText>
        {!!detail && (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-1">
          {vehicle.sample && <StateTag mood="accent" label={t('vehicle.sample')} />}
          {vehicle.archived && <StateTag label={t('vehicle.archived')} />}
          {children}
        </View>
      </View>
    </View>
  );
}
