import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { CostScope } from '@/db/reads/totals';
import { monthRange, type Period, PERIOD_KINDS } from '@/domain/costs/period';
import { firstDayOf, isRealDay, monthOf, yearOf } from '@/domain/measures/calendar';
import { isOneOf } from '@/domain/records/vocabulary';
import type { Format } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

/** An empty month is the current one, also after midnight. */
type ScopeChoice = { period: Period; vehicleId: string | null; withArchived: boolean };

export const periodText = ({ t, month }: Format, period: Period) =>
  period.kind === 'all'
    ? t('statistics.allTime')
    : period.kind === 'year'
      ? String(yearOf(period.month))
      : month(period.month, 'short');

/** The period and the vehicles that figures are about. It starts from the address, and `params` hands it on to another screen. */
export function useScopeChoice() {
  const { today } = useFormat();
  const {
    kind,
    month = '',
    vehicleId = null,
    archived,
  } = useLocalSearchParams<Partial<Record<'kind' | 'month' | 'vehicleId' | 'archived', string>>>();
  const vehicles = useVehicles() ?? [];
  const [choice, setChoice] = useState<ScopeChoice>({
    period: {
      kind: isOneOf(PERIOD_KINDS, kind) ? kind : 'month',
      month: isRealDay(firstDayOf(month)) ? month : '',
    },
    vehicleId,
    withArchived: !!archived,
  });
  const vehicle = vehicles.find(({ id }) => id === choice.vehicleId);
  const { withArchived } = choice;
  const period = { ...choice.period, month: choice.period.month || monthOf(today) };
  const scope: CostScope = { ...monthRange(period), vehicleId: vehicle?.id ?? null, withArchived };
  const params = { ...period, vehicleId: vehicle?.id, archived: withArchived ? '1' : undefined };
  return {
    period,
    scope,
    params,
    vehicles,
    vehicle,
    change: (change: Partial<ScopeChoice>) =>
      setChoice({
        ...choice,
        ...change,
        ...(change.period?.month === monthOf(today) && { period: { ...change.period, month: '' } }),
      }),
  };
}

export type ChosenScope = ReturnType<typeof useScopeChoice>;
