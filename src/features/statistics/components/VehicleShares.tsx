import { Footnote } from '@/components/display/Footnote';
import { ProgressBar } from '@/components/display/ProgressBar';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { shareAmong, sumOfAmounts } from '@/domain/costs/amounts';
import { useFormat } from '@/store/selectors';

import type { ChosenScope } from '../useScopeChoice';

const MOST_LISTED = 10;

/** Each vehicle narrows the figures to itself. */
export function VehicleShares({ shares, chosen }: { shares: { key: string; amount: number }[]; chosen: ChosenScope }) {
  const { t, money, percent } = useFormat();
  const rest = shares.slice(MOST_LISTED);
  if (shares.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('statistics.byVehicle')} />
      {shares.slice(0, MOST_LISTED).map(({ key, amount }) => (
        <EntryRow
          key={key}
          icon="car-sport-outline"
          title={chosen.vehicles.find(({ id }) => id === key)?.name ?? ''}
          detail={amount > 0 ? percent(shareAmong(shares, amount)) : undefined}
          figure={money(amount)}
          onPress={() => chosen.change({ vehicleId: key })}
        >
          <ProgressBar share={shareAmong(shares, amount)} />
        </EntryRow>
      ))}
      {rest.length > 0 && (
        <Footnote>{t('statistics.otherVehicles', { count: rest.length, amount: money(sumOfAmounts(rest)) })}</Footnote>
      )}
    </>
  );
}
