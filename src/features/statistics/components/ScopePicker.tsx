import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { FilterChip } from '@/components/controls/FilterChip';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { TintBox } from '@/components/display/TintBox';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { totalCost } from '@/db/reads/totals';
import { monthRange, PERIOD_KINDS, stepped } from '@/domain/costs/period';
import { monthOf } from '@/domain/measures/calendar';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { type ChosenScope, periodText } from '../useScopeChoice';

/** The period and vehicle chips, and the total with its stepper. */
export function ScopePicker({ chosen: { period, scope, vehicles, vehicle, change } }: { chosen: ChosenScope }) {
  const format = useFormat();
  const total = useLog(totalCost, scope)?.amount;
  const { t } = format;
  const current = monthOf(format.today);
  const step = (steps: number) => change({ period: stepped(period, steps, current) });
  const vehicleOptions = vehicles.map(({ id, name, archived, plate }) => ({
    value: id,
    label: name,
    detail: archived ? t('vehicle.archived') : plate,
  }));

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-2 px-4 py-1.5">
        <ChipChoice
          label={t('statistics.period.label')}
          options={PERIOD_KINDS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
          value={period.kind}
          onChange={(kind) => change({ period: { ...period, kind } })}
        />
        {vehicles.length > 0 && (
          <FilterChip
            label={t('field.vehicle')}
            allLabel={t('vehicle.all')}
            options={vehicleOptions}
            value={vehicle?.id ?? null}
            onChange={(vehicleId) => change({ vehicleId })}
          />
        )}
      </View>
      <TintBox className="mx-4">
        <View accessible className="max-w-full">
          <AppText size="caption" tone="muted">
            {t('statistics.total')}
          </AppText>
          <AppText size="title" weight="heavy">
            {total === undefined ? ' ' : format.money(total)}
          </AppText>
        </View>
        {period.kind === 'all' ? (
          <AppText weight="strong">{periodText(format, period)}</AppText>
        ) : (
          <View className="-mr-3 max-w-full flex-row items-center">
            <IconButton
              repeats
              icon="chevron-back"
              size={18}
              label={t('statistics.previous')}
              onPress={() => step(-1)}
            />
            <AppText aria-live="polite" weight="strong" className="shrink text-center">
              {periodText(format, period)}
            </AppText>
            <IconButton
              repeats
              icon="chevron-forward"
              size={18}
              label={t('statistics.next')}
              disabled={(monthRange(period).to ?? current) >= current}
              onPress={() => step(1)}
            />
          </View>
        )}
      </TintBox>
      {!vehicle && vehicles.some(({ archived }) => archived) && (
        <ToggleRow
          label={t('statistics.withArchived')}
          hint={scope.withArchived ? undefined : t('statistics.archivedLeftOut')}
          value={!!scope.withArchived}
          onChange={(withArchived) => change({ withArchived })}
        />
      )}
    </>
  );
}
