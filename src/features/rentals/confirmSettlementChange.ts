import { withPremiumOffer } from '@/components/actions/tryAction';
import { askYesNo } from '@/components/overlay/askYesNo';
import { previewWrite } from '@/db/commands/previewWrite';
import { existingRental, type Rental } from '@/db/reads/rentals';
import type { Transaction } from '@/db/transaction';
import { givenBackOf } from '@/domain/rentals/ledger';
import { currentProfile } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

/** A correction after settling can change what the renter should have got back, which the host then has to put right. */
export async function confirmSettlementChange(rental: Rental, write: (tx: Transaction) => Promise<unknown>) {
  const before = givenBackOf(rental);
  if (before === null) return true;
  const after = await withPremiumOffer(async () =>
    previewWrite(await currentProfile().logbook, async (tx) => {
      await write(tx);
      return givenBackOf(await existingRental(tx.db, rental.contract.id));
    }),
  );
  if (after === null || after === before) return true;
  const { t, money } = currentFormat();
  const figures = { before: money(before), after: money(after), gap: money(Math.abs(after - before)) };
  return askYesNo({
    title: t('rental.settle.change.title'),
    text: t(after > before ? 'rental.settle.change.more' : 'rental.settle.change.less', figures),
    yes: t('common.save'),
  });
}
