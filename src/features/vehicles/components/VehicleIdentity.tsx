import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { StateTag } from '@/components/display/StateTag';
import type { VehicleRow } from '@/db/schema';
import { residualValue } from '@/domain/vehicles/residualValue';
import { saleOf } from '@/domain/vehicles/sale';
import { type Format, NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { VehiclePicture } from './VehiclePicture';

export const makeAndModel = ({ make, model }: VehicleRow) => `${make} ${model}`.trim();

/** A name of the user's own comes before the make and model. */
export const fullName = (vehicle: VehicleRow) =>
  [vehicle.model, vehicle.make].includes(vehicle.name) ? makeAndModel(vehicle) : vehicle.name;

export function valueText({ roundMoney, today }: Format, vehicle: VehicleRow) {
  const value = saleOf(vehicle)?.price ?? residualValue(vehicle, vehicle.currentOdometer, today);
  return value === null ? NO_FIGURE : roundMoney(value);
}

export function VehicleIdentity({
  vehicle,
  detail,
  plate,
  compact,
  children,
}: {
  vehicle: VehicleRow;
  detail: string;
  /** On a line of its own, so that it never breaks. */
  plate?: string;
  compact?: boolean;
  children?: ReactNode;
}) {
  const { t } = useFormat();

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
      <VehiclePicture vehicle={vehicle} small={compact} />
      <View className="max-w-full grow basis-28 gap-0.5">
        <AppText size={compact ? 'body' : 'heading'} weight="heavy">
          {fullName(vehicle)}
        </AppText>
        {!!(detail || plate) && (
          <AppText size="small" tone="muted">
            {[detail, plate].filter(Boolean).join('\n')}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-1">
          {vehicle.sample && <StateTag mood="accent" label={t('vehicle.sample')} />}
          {vehicle.archived && <StateTag label={t(saleOf(vehicle) ? 'sale.sold' : 'vehicle.archived')} />}
          {children}
        </View>
      </View>
    </View>
  );
}
