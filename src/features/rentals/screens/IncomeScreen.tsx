import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { PillChip } from '@/components/controls/PillChip';
import { EmptyState } from '@/components/display/EmptyState';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { TintBox } from '@/components/display/TintBox';
import { Page } from '@/components/layout/Page';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { type IncomeEntry, incomeOverview } from '@/db/reads/rentalIncome';
import type { UnpaidAmount } from '@/db/reads/rentalLists';
import { PAYMENT_STATES, type PaymentState } from '@/domain/rentals/ledger';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { AmountDueRow } from '../components/AmountDueRow';
import { ReceiptRow } from '../components/ReceiptRow';
import { openRental } from '../rentalActions';
import { renterText } from '../rentalText';

export function IncomeScreen() {
  const format = useFormat();
  const { t, money, today } = format;
  const paging = usePaging();
  const [chosen, setChosen] = useState<PaymentState | null>(null);
  const [withArchived, setWithArchived] = useState(false);
  const hasArchived = useVehicles()?.some(({ archived }) => archived);
  const income = useLog(incomeOverview, { chosen, today, withArchived, limit: paging.limit });
  const states = PAYMENT_STATES.map((value) => ({ value, label: t(`rental.payment.${value}`) }));

  const addPayout = () => {
    setChosen('paid');
    router.navigate('/rentals/payout');
  };

  const header = income && (
    <>
      <TintBox className="mx-4 mt-3">
        {states.map(({ value, label }) => (
          <LabelledFigure key={value} label={label} value={money(income.totals[value])} />
        ))}
      </TintBox>
      {hasArchived && (
        <ToggleRow label={t('statistics.withArchived')} value={withArchived} onChange={setWithArchived} />
      )}
      <View className="flex-row px-4 pt-2">
        <ChipChoice label={t('common.filter')} options={states} value={income.state} onChange={setChosen} />
      </View>
    </>
  );

  return (
    <Page
      title={t('rental.income')}
      actions={
        <PillChip
          className="mr-3"
          icon="trending-up-outline"
          label={t('rental.profit.title')}
          onPress={() => router.navigate({ pathname: '/rentals/profit', params: { kind: 'year' } })}
        />
      }
    >
      <PagedList<IncomeEntry | UnpaidAmount>
        items={income?.rows}
        paging={paging}
        header={header}
        empty={<EmptyState icon="cash-outline" title={t('rental.noPaymentsTitle')} text={t('rental.noPaymentsText')} />}
        row={(item) => {
          const { renterName, erasedOn, vehicleName, plate } = item;
          const detail = joinDetails(renterName && renterText(format, { renterName, erasedOn }), vehicleName, plate);
          return 'source' in item ? (
            <ReceiptRow entry={item} detail={joinDetails(item.platform, detail)} />
          ) : (
            <AmountDueRow
              due={item}
              contractId={item.contractId}
              isNext={item.isNext}
              detail={detail}
              onPress={() => openRental(item.contractId)}
            />
          );
        }}
      />
      <FloatingPill label={t('rental.payout.add')} onPress={addPayout} />
    </Page>
  );
}
