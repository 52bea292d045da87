import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { PagedList } from '@/components/lists/PagedList';
import { showMenu } from '@/components/overlay/askChoice';
import { profitWithDays } from '@/db/reads/rentalIncome';
import { PremiumGate } from '@/features/premium';
import { ScopePicker, useScopeChoice } from '@/features/statistics';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { AmountRow } from '../components/AmountRow';
import { shareIncomeCsv, shareProfitCsv, showProfitPdf } from '../documents/profitExports';

function ProfitByCar() {
  const format = useFormat();
  const { t, money, today } = format;
  const chosen = useScopeChoice();
  const { from, to, vehicleId } = chosen.scope;
  const profit = useLog(profitWithDays, { from, to, vehicleId, today });
  const exportMenu = () =>
    showMenu(t('rental.profit.export'), [
      { icon: 'grid-outline', label: t('rental.profit.csv'), run: () => shareProfitCsv(chosen) },
      { icon: 'list-outline', label: t('rental.profit.incomeCsv'), run: () => shareIncomeCsv(chosen) },
      { icon: 'document-text-outline', label: t('rental.profit.pdf'), run: () => showProfitPdf(chosen) },
    ]);

  const header = (
    <>
      <ScopePicker chosen={chosen} label={t('rental.profit.title')} total={profit?.total.profit} />
      {!!profit?.cars.length && (
        <>
          <View className="py-2">
            <AmountRow label={t('rental.income')} value={money(profit.total.income)} />
            <AmountRow label={t('rental.profit.costs')} value={money(profit.total.costs)} />
            <AmountRow label={t('rental.profit.days')} value={format.number(profit.total.days)} />
          </View>
          <SectionDivider />
          <SectionHeading title={t('rental.profit.byVehicle')} />
        </>
      )}
    </>
  );

  return (
    <Page
      title={t('rental.profit.title')}
      actions={<IconButton icon="share-outline" label={t('rental.profit.export')} onPress={exportMenu} />}
    >
      <PagedList
        items={profit?.cars}
        header={header}
        footer={profit?.cars.length ? <Footnote>{t('rental.profit.basis')}</Footnote> : undefined}
        empty={
          <EmptyState
            icon="trending-up-outline"
            title={t('rental.profit.emptyTitle')}
            text={t('rental.profit.emptyText')}
          />
        }
        row={(car) => (
          <EntryRow
            lined
            title={joinDetails(car.name, car.plate)}
            detail={t('rental.profit.inAndOut', { income: money(car.income), costs: money(car.costs) })}
            figure={
              <AppText weight="heavy" tone={car.profit < 0 ? 'bad' : 'ink'}>
                {money(car.profit)}
              </AppText>
            }
            subFigure={t('rental.days', { count: car.days })}
            onPress={() => router.navigate({ pathname: '/vehicle/[id]', params: { id: car.id, tab: 'rentals' } })}
          />
        )}
      />
    </Page>
  );
}

export function ProfitScreen() {
  return (
    <PremiumGate need="rentals">
      <ProfitByCar />
    </PremiumGate>
  );
}
