import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import type { VehicleRow } from '@/db/schema';
import type { CostForecast } from '@/domain/costs/forecast';
import { useFormat } from '@/store/selectors';

import { expectedLines } from '../expectedLines';
import { showWorking } from '../showWorking';

/** Each line opens to how it was worked out. */
export function ExpectedCosts({ forecast, vehicles }: { forecast: CostForecast; vehicles: VehicleRow[] }) {
  const format = useFormat();
  return (
    <>
      <SectionDivider />
      <View className="flex-row flex-wrap items-end justify-between">
        <View className="max-w-full">
          <SectionHeading title={format.t('forecast.title', { date: format.dayInYear(forecast.lastDay) })} />
        </View>
        <AppText size="heading" weight="heavy" className="px-4 pb-2">
          {format.roundMoney(forecast.total)}
        </AppText>
      </View>
      {expectedLines(format, forecast, vehicles).map((line) => (
        <EntryRow
          key={line.icon}
          icon={line.icon}
          title={line.title}
          detail={line.detail}
          figure={line.figure}
          onPress={() => showWorking(line)}
        />
      ))}
    </>
  );
}
