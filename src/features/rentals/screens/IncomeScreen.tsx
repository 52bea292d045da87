import { useState } from 'react';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { EmptyState } from '@/components/display/EmptyState';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { TintBox } from '@/components/display/TintBox';
import { Page } from '@/components/layout/Page';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { ToggleRow } from '@/components/lists/ToggleRow';
import type { Db } from '@/db/connection';
import { incomeTotals, paymentPage } from '@/db/reads/rentals';
import type { Day } from '@/domain/measures/calendar';
import { PAYMENT_STATES, type PaymentState } from '@/domain/rentals/contracts';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { PaymentRow } from '../components/PaymentRow';
import { openRental } from '../rentalActions';

/** Until the user chooses, it opens on the most pressing state that has any money in it. */
async function incomeOf(
  db: Db,
  { chosen, ...query }: { chosen: PaymentState | null; today: Day; limit: number; withArchived: boolean },
) {
  const totals = await incomeTotals(db, query);
  const state = chosen ?? PAYMENT_STATES.find((each) => totals[each] > 0) ?? 'due';
  return { totals, state, payments: await paymentPage(db, { ...query, state }) };
}

export function IncomeScreen() {
  const { t, money, today } = useFormat();
  const paging = usePaging();
  const [chosen, setChosen] = useState<PaymentState | null>(null);
  const [withArchived, setWithArchived] = useState(false);
  const hasArchived = useVehicles()?.some(({ archived }) => archived);
  const income = useLog(incomeOf, { chosen, today, withArchived, limit: paging.limit });
  const states = PAYMENT_STATES.map((value) => ({ value, label: t(`rental.payment.${value}`) }));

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
    <Page title={t('rental.income')}>
      <PagedList
        items={income?.payments}
        paging={paging}
        header={header}
        empty={<EmptyState icon="cash-outline" title={t('rental.noPaymentsTitle')} text={t('rental.noPaymentsText')} />}
        row={(payment) => (
          <PaymentRow
            instalment={payment}
            contractState={payment.contractState}
            detail={joinDetails(payment.renterName, payment.vehicleName)}
            onPress={() => openRental(payment.contractId)}
          />
        )}
      />
    </Page>
  );
}
