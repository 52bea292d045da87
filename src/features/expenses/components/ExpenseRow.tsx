import { deleteWithUndo, tryAction } from '@/components/actions/tryAction';
import { stopSeriesAt } from '@/db/commands/series';
import { undoable } from '@/db/commands/undo';
import type { ExpenseItem } from '@/db/reads/expenses';
import type { Transaction } from '@/db/transaction';
import { piecesOf } from '@/domain/maintenance/workPieces';
import { editEntry, SavedRow, TOPIC_ICONS } from '@/features/entries';
import { type Format, joinDetails } from '@/i18n/format';
import { visitTitle } from '@/i18n/workText';
import { useFormat } from '@/store/selectors';

import { confirmSeriesEdit } from '../confirmSeriesEdit';

type Props = { expense: ExpenseItem; date: string; vehicleName?: string; readOnly?: boolean; lined?: boolean };

/** A visit with repairs and other work has an expense for each. */
function topicOf(format: Format, { category, fuel, jobType, work: stored }: ExpenseItem) {
  const { t } = format;
  if (fuel === 'electricity') return { icon: TOPIC_ICONS.charge, title: t('home.quick.charge') };
  const work =
    jobType && stored
      ? piecesOf({ type: jobType, work: stored }).filter(({ type }) => (type === 'repair') === (category === 'repair'))
      : [];
  const [first] = work;
  return first && (first.type !== 'other' || first.title || work.length > 1)
    ? { icon: TOPIC_ICONS[first.type], title: visitTitle(format, { type: first.type, work }) }
    : { icon: TOPIC_ICONS[category], title: t(`category.${category}`) };
}

const stopSeries = (seriesId: string, { id, period }: ExpenseItem) =>
  tryAction(async () => {
    const stop = (tx: Transaction) => stopSeriesAt(tx, seriesId, period ?? 0);
    if (await confirmSeriesEdit(seriesId, stop, id)) await deleteWithUndo((tx) => undoable(tx, () => stop(tx)));
  });

/** Edit and Delete on a linked expense act on its fill-up or job. */
export function ExpenseRow({ expense, date, vehicleName, readOnly, lined = true }: Props) {
  const format = useFormat();
  const { t, money, foreignMoney, quantity } = format;
  const { id, source, fuel, repeat, seriesId } = expense;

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
      {...topicOf(format, expense)}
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
