import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { GroupHeading } from '@/components/lists/GroupHeading';
import type { Rental } from '@/db/reads/rentals';
import { chargeLines } from '@/domain/rentals/charges';
import { BINDING_STATES, isSettled } from '@/domain/rentals/contracts';
import { amountsDue, receiptsOf, sumOfAmounts } from '@/domain/rentals/ledger';
import { useFormat } from '@/store/selectors';

import { settlementFacts } from '../moneyText';
import { openContractPage } from '../rentalActions';
import { AmountDueRow } from './AmountDueRow';
import { ChargeRow } from './ChargeRow';
import { FactRows } from './FactRows';
import { ReceiptRow } from './ReceiptRow';

/** What is due on a contract, and what has come in. */
export function ContractMoney({ rental }: { rental: Rental }) {
  const format = useFormat();
  const { t, money, today } = format;
  const { contract } = rental;
  const dues = contract.state === 'cancelled' ? [] : amountsDue(rental, today);
  const next = dues.find(({ open }) => open > 0);
  const receipts = receiptsOf(rental);
  const isBinding = BINDING_STATES.includes(contract.state);
  const charged =
    contract.state === 'active' || isSettled(contract) ? chargeLines(rental).filter(({ amount }) => amount !== 0) : [];
  return (
    <>
      <SectionHeading title={t('rental.payments')} />
      {isSettled(contract) && <FactRows rows={settlementFacts(format, rental).outcome} />}
      {dues.map((due) => (
        <AmountDueRow
          key={due.id}
          due={due}
          contractId={contract.id}
          isNext={due === next}
          isBinding={isBinding}
          detail={due.id === contract.id ? t('rental.charge.all') : undefined}
        />
      ))}
      {charged.length > 0 && <GroupHeading title={t('rental.charge.all')} total={money(sumOfAmounts(charged))} />}
      {charged.map((line) => (
        <ChargeRow key={line.id} rental={rental} line={line} />
      ))}
      {receipts.length > 0 && <GroupHeading title={t('rental.receipt.all')} total={money(sumOfAmounts(receipts))} />}
      {receipts.map((entry) => (
        <ReceiptRow key={entry.id} entry={entry} />
      ))}
      {contract.state !== 'draft' && (
        <ActionButton
          look="plain"
          icon="add"
          className="self-start"
          label={t('rental.receipt.add')}
          onPress={() => openContractPage('payment', contract.id)}
        />
      )}
    </>
  );
}
