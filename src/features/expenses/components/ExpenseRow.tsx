import { deleteWithUndo, tryAction } from '@/components/actions/tryAction';
import { stopSeriesAt } from '@/db/commands/series';
import { undoable } from '@/db/commands/undo';
import type { ExpenseItem } from '@/db/reads/expenses';
import type { Transaction } from '@/db/transaction';
import { editEntry, SavedRow, TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { confirmSeriesEdit } from '../confirmSeriesEdit';

type Props = { expense: ExpenseItem; date: string; vehicleName?: string; readOnly?: boolean; lined?: boolean };

const stopSeries = (seriesId: string, { id, period }: ExpenseItem) =>
  tryAction(async () => {
    const stop = (tx: Transaction) => stopSeriesAt(tx, seriesId, period ?? 0);
    if (await confirmSeriesEdit(seriesId, stop, id)) await deleteWithUndo((tx) => undoable(tx, () => stop(tx)));
  });

/** Edit and Delete on a linked expense act on its fill-up or job. */
export function ExpenseRow({ expense, date, vehicleName, readOnly, lined = true }: Props) {
  const { t, money, foreignMoney, quantity } = useFormat();
  const { id, source, jobType, category, fuel, repeat, seriesId } = expense;
  const isCharge = fuel === 'electricity';
  const seriesActions =
    seriesId && repeat
      ? ([
          {
            icon: 'repeat-outline',
            label: t('series.edit'),
            run: () => editEntry({ kind: 'series', id: seriesId }),
          },
          {
            icon: 'stop-circle-outline',
            label: t('series.stopHere'),
            destructive: true,
            run: () => stopSeries(seriesId, expense),
          },
        ] as const)
      : [];

  return (
    <SavedRow
      entry={{ kind: source === 'fill' || source === 'job' ? source : 'expense', id: expense.jobId ?? id }}
      files={expense.files}
      readOnly={readOnly}
      lined={lined}
      icon={TOPIC_ICONS[isCharge ? 'charge' : (jobType ?? category)]}
      title={
        isCharge
          ? t('home.quick.charge')
          : jobType && jobType !== 'other'
            ? t(`work.${jobType}`)
            : t(`category.${category}`)
      }
      detail={joinDetails(
        date,
        vehicleName,
        fuel && quantity(expense.quantity ?? 0, fuel),
        repeat && t(`repeat.${repeat}`),
        expense.amount < 0 && t('expense.refund'),
        expense.note,
      )}
      figure={money(expense.amount)}
      subFigure={expense.foreign ? foreignMoney(expense.foreign) : undefined}
      moreActions={[...seriesActions]}
    />
  );
}
