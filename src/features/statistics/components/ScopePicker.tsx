import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { IconButton } from '@/components/controls/IconButton';
import { type DayRange, PERIOD_KINDS } from '@/domain/costs/period';
import { plusDays, plusMonths } from '@/domain/measures/calendar';
import { useFormat } from '@/store/selectors';

import { DayRangeFields } from './DayRangeFields';
import { PeriodTotal, type PeriodTotalProps } from './PeriodTotal';
import { VehicleFilter } from './VehicleFilter';

/** The period and vehicle chips, above the total. */
export function ScopePicker(props: PeriodTotalProps) {
  const { t, today } = useFormat();
  const { period, change } = props.chosen;
  const { month } = period;
  const chooseDays = (range: DayRange) => change({ period: { kind: 'custom', month, ...range } });

  return (
    <>
      <View className="flex-row flex-wrap justify-between px-4 py-1.5">
        <View className="max-w-full flex-row">
          <ChipChoice
            label={t('statistics.period.label')}
            options={PERIOD_KINDS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
            value={period.kind === 'custom' ? null : period.kind}
            onChange={(kind) => kind && change({ period: { kind, month } })}
          />
          <IconButton
            icon={period.kind === 'custom' ? 'calendar' : 'calendar-outline'}
            tone={period.kind === 'custom' ? 'accent' : 'ink'}
            label={t('statistics.period.custom')}
            onPress={() =>
              period.kind !== 'custom' && chooseDays({ from: plusDays(plusMonths(today, -12), 1), to: today })
            }
          />
        </View>
        <VehicleFilter chosen={props.chosen} />
      </View>
      {period.kind === 'custom' && <DayRangeFields range={period} onChange={chooseDays} />}
      <PeriodTotal {...props} />
    </>
  );
}
