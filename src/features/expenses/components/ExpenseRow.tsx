import { router } from 'expo-router';

import { deleteWithUndo } from '@/components/actions/tryAction';
import { stopSeriesAt } from '@/db/commands/expenses';
import type { ExpenseItem } from '@/db/reads/expenses';
import { SavedRow, TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

type Props = { expense: ExpenseItem; date: string; vehicleName?: string; readOnly?: boolean; lined?: boolean };

/** Edit and Delete on a linked expense act on its fill-up or job. */
export function ExpenseRow({ expense, date, vehicleName, readOnly, lined = true }: Props) {
  const { t, money, quantity } = useFormat();
  const { id, source, jobType, category, fuel, repeat, seriesId, period } = expense;
  const seriesActions =
    seriesId && repeat
      ? ([
          {
            icon: 'repeat-outline',
            label: t('series.edit'),
            run: () => router.push({ pathname: '/series', params: { id: seriesId } }),
          },
          {
            icon: 'stop-circle-outline',
            label: t('series.stopHere'),
            destructive: true,
            run: () => deleteWithUndo((tx) => stopSeriesAt(tx, seriesId, period ?? 0)),
          },
        ] as const)
      : [];

  return (
    <SavedRow
      entry={{ kind: source === 'own' ? 'expense' : source, id }}
      readOnly={readOnly}
      lined={lined}
      icon={TOPIC_ICONS[jobType ?? category]}
      title={jobType && jobType !== 'other' ? t(`work.${jobType}`) : t(`category.${category}`)}
      detail={joinDetails(
        date,
        vehicleName,
        fuel && quantity(expense.quantity ?? 0, fuel),
        repeat && t(`repeat.${repeat}`),
        expense.note,
      )}
      figure={money(expense.amount)}
      moreActions={[...seriesActions]}
    />
  );
}
