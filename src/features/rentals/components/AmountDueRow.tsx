import { writeWithUndo } from '@/components/actions/tryAction';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { markPaid } from '@/db/commands/rentalPayments';
import type { AmountDue } from '@/domain/rentals/ledger';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { chasePayment } from '../rentalActions';

const MOODS = { paid: 'good', due: 'muted', late: 'bad' } as const;

type Props = {
  due: AmountDue;
  contractId: string;
  /** Money settles the oldest first, so only that one can be marked paid. */
  isNext: boolean;
  /** Nothing is due on a draft. */
  isBinding?: boolean;
  detail?: string;
  onPress?: () => void;
};

export function AmountDueRow({ due, contractId, isNext, isBinding = true, detail, onPress }: Props) {
  const { t, money, day } = useFormat();
  const { amount, open, state } = due;
  return (
    <>
      <EntryRow
        title={money(open || amount)}
        detail={joinDetails(
          day(due.dueDate),
          open > 0 && open < amount && t('rental.leftOf', { amount: money(amount) }),
          detail,
        )}
        figure={
          (isBinding || state === 'paid') && <StateTag mood={MOODS[state]} label={t(`rental.payment.${state}`)} />
        }
        onPress={onPress}
      />
      {isNext && isBinding && (
        <ChipWrap className="mx-4 border-b border-line pb-2">
          <PillChip
            highlighted
            label={t('rental.markPaid')}
            onPress={() =>
              writeWithUndo(t('rental.markedPaid', { amount: money(open) }), (tx) => markPaid(tx, contractId, due.id))
            }
          />
          {state === 'late' && (
            <PillChip icon="share-outline" label={t('rental.chase.action')} onPress={() => chasePayment(contractId)} />
          )}
        </ChipWrap>
      )}
    </>
  );
}
