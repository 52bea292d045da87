import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { CostScope } from '@/db/reads/totals';
import { dayRangeFault, type Period, PERIOD_KINDS, periodRange } from '@/domain/costs/period';
import { type Day, firstDayOf, isRealDay, monthOf, yearOf } from '@/domain/measures/calendar';
import { isOneOf } from '@/domain/records/vocabulary';
import { saleOf } from '@/domain/vehicles/sale';
import type { Format } from '@/i18n/format';
import { useStored } from '@/store/appStore';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

/** An empty month is the current one, also after midnight. `withArchived` is null until the user sets it. */
type ScopeChoice = { period: Period; vehicleId: string | null; withArchived: boolean | null };

export function periodText({ t, month, day }: Format, period: Period) {
  if (period.kind === 'custom') return `${day(period.from)} – ${day(period.to)}`;
  if (period.kind === 'all') return t('statistics.allTime');
  return period.kind === 'year' ? String(yearOf(period.month)) : month(period.month, 'short');
}

type ScopeParams = Partial<Record<'kind' | 'month' | 'from' | 'to' | 'vehicleId' | 'archived', string>>;

function periodFromParams({ kind, month: named = '', from = '', to = '' }: ScopeParams, today: Day): Period {
  const month = isRealDay(firstDayOf(named)) && named < monthOf(today) ? named : '';
  if (kind === 'custom' && !dayRangeFault({ from, to }, today)) return { kind, month, from, to };
  return { kind: isOneOf(PERIOD_KINDS, kind) ? kind : 'month', month };
}

/** The period and the vehicles that figures are about. It starts from the address, and `params` hands it on to another screen. */
export function useScopeChoice(fixedKind?: Period['kind']) {
  const { today } = useFormat();
  const address = useLocalSearchParams<ScopeParams>();
  const usualUnit = useStored((state) => state.settings.distanceUnit);
  const vehicles = useVehicles() ?? [];
  const [choice, setChoice] = useState<ScopeChoice>({
    period: periodFromParams({ ...address, kind: fixedKind ?? address.kind }, today),
    vehicleId: address.vehicleId ?? null,
    withArchived: address.archived ? address.archived !== '0' : null,
  });
  const vehicle = vehicles.find(({ id }) => id === choice.vehicleId);
  const period = { ...choice.period, month: choice.period.month || monthOf(today) };
  const range = periodRange(period);
  // What was spent on a vehicle before its sale still counts against the budget.
  const withArchived =
    choice.withArchived ?? vehicles.map(saleOf).some((sale) => sale && sale.date >= (range.from ?? ''));
  const scope: CostScope = { ...range, vehicleId: vehicle?.id ?? null, withArchived };
  const archived = choice.withArchived === null ? undefined : String(Number(withArchived));
  const params = { ...period, vehicleId: vehicle?.id, archived };
  return {
    period,
    scope,
    params,
    vehicles,
    vehicle,
    /** For distances: the vehicle's own, or for all of them the usual one, if any vehicle has it. */
    unit:
      (vehicle ?? vehicles.find(({ distanceUnit }) => distanceUnit === usualUnit) ?? vehicles[0])?.distanceUnit ??
      usualUnit,
    change: (change: Partial<ScopeChoice>) =>
      setChoice({
        ...choice,
        ...change,
        ...(change.period?.month === monthOf(today) && { period: { ...change.period, month: '' } }),
      }),
  };
}

export type ChosenScope = ReturnType<typeof useScopeChoice>;
