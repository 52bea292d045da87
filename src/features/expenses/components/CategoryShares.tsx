import { router } from 'expo-router';

import { ProgressBar } from '@/components/display/ProgressBar';
import { EntryRow } from '@/components/lists/EntryRow';
import type { CostScope } from '@/db/reads/totals';
import { shareAmong } from '@/domain/costs/amounts';
import type { CostCategory } from '@/domain/records/vocabulary';
import { TOPIC_ICONS } from '@/features/entries';
import { useFormat } from '@/store/selectors';

type Props = { shares: { key: CostCategory; amount: number }[]; scope: CostScope };

/** Each category opens its entries. */
export function CategoryShares({ shares, scope: { vehicleId, withArchived, from, to } }: Props) {
  const { t, money } = useFormat();

  const open = (category: CostCategory) =>
    router.navigate({
      pathname: '/costs',
      params: { category, vehicleId: vehicleId ?? undefined, archived: withArchived ? '1' : undefined, from, to },
    });

  return shares.map(({ key, amount }) => (
    <EntryRow
      key={key}
      icon={TOPIC_ICONS[key]}
      title={t(`category.${key}`)}
      figure={money(amount)}
      onPress={() => open(key)}
    >
      <ProgressBar share={shareAmong(shares, amount)} />
    </EntryRow>
  ));
}
