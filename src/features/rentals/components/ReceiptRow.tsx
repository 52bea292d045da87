import { router } from 'expo-router';

import { deleteWithUndo, writeWithUndo } from '@/components/actions/tryAction';
import { EntryRow } from '@/components/lists/EntryRow';
import { showMenu } from '@/components/overlay/askChoice';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { deleteLedgerLine, markUnpaid } from '@/db/commands/rentalPayments';
import type { IncomeEntry } from '@/db/reads/rentalIncome';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { methodText, receiptKindText } from '../moneyText';
import { openContractPage } from '../rentalActions';

type Props = {
  entry: Pick<IncomeEntry, 'id' | 'source' | 'contractId' | 'date' | 'amount' | 'method'>;
  detail?: string;
};

/** Money that came in, or went back. */
export function ReceiptRow({ entry, detail }: Props) {
  const format = useFormat();
  const { t, money, day } = format;
  const { id, source } = entry;
  const contractId = entry.contractId ?? '';
  const title = receiptKindText(format, entry);

  const edit = () =>
    source === 'payout'
      ? router.navigate({ pathname: '/rentals/payout', params: { id } })
      : openContractPage(source === 'deposit' ? 'settle' : 'payment', contractId, { id });
  const remove = () =>
    deleteWithUndo((tx) =>
      source === 'payout' ? deleteEntry(tx, 'payout', id) : deleteLedgerLine(tx, 'payment', { id, contractId }),
    );
  const menu = () =>
    showMenu(joinDetails(title, money(entry.amount)), [
      source === 'instalment'
        ? {
            icon: 'arrow-undo-outline',
            label: t('rental.markUnpaid'),
            run: () => writeWithUndo(t('common.saved'), (tx) => markUnpaid(tx, id)),
          }
        : { icon: 'create-outline', label: t('common.edit'), run: edit },
      (source === 'payment' || source === 'payout') && {
        icon: 'trash-outline',
        label: t('common.delete'),
        destructive: true,
        run: remove,
      },
    ]);

  return (
    <EntryRow
      title={title}
      detail={joinDetails(day(entry.date), methodText(format, entry), detail)}
      figure={money(entry.amount)}
      onPress={source === 'instalment' ? menu : edit}
      onMenu={menu}
    />
  );
}
