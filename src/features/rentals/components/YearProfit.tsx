import { router } from 'expo-router';
import { View } from 'react-native';

import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { rentalProfit } from '@/db/reads/rentalIncome';
import { periodRange } from '@/domain/costs/period';
import { monthOf } from '@/domain/measures/calendar';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { AmountRow } from './AmountRow';

export function YearProfit({ vehicleId }: { vehicleId?: string }) {
  const { t, money, today } = useFormat();
  const profit = useLog(rentalProfit, { vehicleId, ...periodRange({ kind: 'year', month: monthOf(today) }) });
  if (!profit?.cars.length) return null;
  return (
    <View className="pb-2">
      <SectionDivider />
      <SectionHeading
        title={t('rental.profit.thisYear')}
        onPress={() => router.navigate({ pathname: '/rentals/profit', params: { kind: 'year', vehicleId } })}
      />
      <AmountRow label={t('rental.income')} value={money(profit.total.income)} />
      <AmountRow label={t('rental.profit.costs')} value={money(profit.total.costs)} />
      <AmountRow label={t('rental.profit.title')} value={money(profit.total.profit)} result />
    </View>
  );
}
