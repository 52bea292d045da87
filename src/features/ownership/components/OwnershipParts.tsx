import { router } from 'expo-router';
import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { EntryRow } from '@/components/lists/EntryRow';
import { shareAmong } from '@/domain/costs/amounts';
import type { OwnershipPart } from '@/domain/costs/ownership';
import { TOPIC_ICONS } from '@/features/entries';
import { type Format, joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { OwnershipDetails } from '../ownershipDetails';
import { partName } from '../ownershipText';

function partDetail(
  format: Format,
  { vehicle, sale, endValue, fuels, counts }: OwnershipDetails,
  key: OwnershipPart['key'],
) {
  const { t, roundMoney } = format;
  if (key === 'loss')
    return t(sale ? 'ownership.boughtAndSold' : 'ownership.boughtAndWorth', {
      price: roundMoney(vehicle.purchasePrice ?? 0),
      value: roundMoney(endValue ?? 0),
    });
  if (key === 'fuel')
    return joinDetails(
      ...fuels.map(({ average, fuel, isEstimate }) => {
        const figure = average && format.economy(average, fuel);
        return isEstimate ? t('home.estimate', { name: figure }) : figure;
      }),
    );
  if (key === 'finance' && vehicle.purchasePrice && vehicle.borrowed)
    return t('ownership.beyondBorrowed', { amount: roundMoney(vehicle.borrowed) });
  const { payments = 0, visits } = counts.find(({ category }) => category === key) ?? {};
  return payments > 0
    ? t(visits === payments ? 'ownership.visits' : 'ownership.payments', { count: payments })
    : t('expense.refund');
}

/** Each category opens its entries. */
export function OwnershipParts({ cost }: { cost: OwnershipDetails }) {
  const format = useFormat();
  const { t, roundMoney } = format;
  const { vehicle, parts, loss, total } = cost;
  const openEntries = (category: string) =>
    router.navigate({ pathname: '/costs', params: { category, vehicleId: vehicle.id, from: cost.from } });
  const actions = vehicle.archived
    ? []
    : [
        {
          label: t('vehicle.edit'),
          onPress: () => router.navigate({ pathname: '/vehicle/form', params: { id: vehicle.id } }),
        },
      ];
  const lacksLoan = !!vehicle.purchasePrice && vehicle.borrowed === null && parts.some(({ key }) => key === 'finance');

  return (
    <View className="py-1">
      {parts.map(({ key, amount }, index) => (
        <EntryRow
          key={key}
          icon={key === 'loss' ? 'trending-down-outline' : TOPIC_ICONS[key]}
          title={partName(format, key)}
          detail={partDetail(format, cost, key)}
          figure={roundMoney(amount)}
          subFigure={amount > 0 ? format.percent(shareAmong(parts, amount)) : undefined}
          lined={index === parts.length - 1}
          onPress={key === 'loss' ? undefined : () => openEntries(key)}
        />
      ))}
      <EntryRow title={t('ownership.inAll')} figure={roundMoney(total)} />
      {cost.loggedFrom && <Footnote>{t('ownership.loggedFrom', { date: format.day(cost.loggedFrom) })}</Footnote>}
      {loss === null && (
        <NoticeBox mood="accent" icon="information-circle-outline" text={t('ownership.noLoss')} actions={actions} />
      )}
      {lacksLoan && <NoticeBox text={t('ownership.noBorrowed')} actions={actions} />}
    </View>
  );
}
