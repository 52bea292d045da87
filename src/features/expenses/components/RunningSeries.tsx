import { AppIcon } from '@/components/display/AppIcon';
import { EntryRow } from '@/components/lists/EntryRow';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { seriesOf } from '@/db/reads/series';
import { occurrenceOf, periodInMonthOf } from '@/domain/costs/recurring';
import { editEntry } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

/** The vehicle's recurring expenses that have a payment to come, also those that have yet to start. */
export function RunningSeries({ vehicleId }: { vehicleId: string }) {
  const { t, nearDay, money } = useFormat();
  const running = useLog(seriesOf, vehicleId)?.flatMap((each) =>
    each.nextDate ? { ...each, next: occurrenceOf(each, periodInMonthOf(each, each.nextDate)) } : [],
  );
  if (!running?.length) return null;
  return (
    <>
      <GroupHeading title={t('series.running')} />
      {running.map(({ id, category, repeat, note, next }) => (
        <EntryRow
          key={id}
          lined
          icon="repeat-outline"
          title={note || t(`category.${category}`)}
          detail={joinDetails(
            t(`repeat.${repeat}`),
            t('series.next', { date: nearDay(next.date), amount: money(next.amount) }),
          )}
          figure={<AppIcon name="chevron-forward" />}
          onPress={() => editEntry({ kind: 'series', id })}
        />
      ))}
    </>
  );
}
