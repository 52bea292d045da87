import { useState } from 'react';

import type { CostScope } from '@/db/reads/totals';
import { monthOf, yearOf } from '@/domain/calendar';
import { monthRange, type Period } from '@/domain/period';
import type { Format } from '@/i18n/format';
import { useFormat } from '@/store/selectors';
import { useVehicles } from '@/store/useLog';

export type ScopeChoice = { period: Period; vehicleId: string | null; withArchived: boolean };

export const periodText = ({ t, month }: Format, period: Period) =>
  period.kind === 'all'
    ? t('statistics.allTime')
    : period.kind === 'year'
      ? String(yearOf(period.month))
      : month(period.month, 'short');

/** The period and the vehicles that figures are about. */
export function useScopeChoice(first?: Partial<ScopeChoice>) {
  const { today } = useFormat();
  const vehicles = useVehicles() ?? [];
  const [choice, setChoice] = useState<ScopeChoice>({
    period: { kind: 'month', month: monthOf(today) },
    vehicleId: null,
    withArchived: false,
    ...first,
  });
  const vehicle = vehicles.find(({ id }) => id === choice.vehicleId);
  const { period, withArchived } = choice;
  const scope: CostScope = { ...monthRange(period), vehicleId: vehicle?.id ?? null, withArchived };
  return {
    period,
    scope,
    vehicles,
    vehicle,
    change: (change: Partial<ScopeChoice>) => setChoice({ ...choice, ...change }),
  };
}

export type ChosenScope = ReturnType<typeof useScopeChoice>;
