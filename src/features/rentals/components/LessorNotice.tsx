import { router } from 'expo-router';

import { writeWithUndo } from '@/components/actions/tryAction';
import { NoticeBox } from '@/components/display/NoticeBox';
import { agreeLessor, hasSignature } from '@/db/commands/rentals';
import { undoable } from '@/db/commands/undo';
import type { Rental } from '@/db/reads/rentals';
import { isOpenContract } from '@/domain/rentals/contracts';
import { useFormat } from '@/store/selectors';

/** Until the renter signs, a contract can take the lessor's details that were added or corrected since. */
export function LessorNotice({ rental }: { rental: Rental }) {
  const { t } = useFormat();
  const { contract, lessor, currentLessor } = rental;
  if (!isOpenContract(contract) || hasSignature(rental)) return null;
  if ((['name', 'address', 'terms'] as const).some((detail) => lessor[detail] !== currentLessor[detail])) {
    const update = () => writeWithUndo(t('common.saved'), (tx) => undoable(tx, () => agreeLessor(tx, contract.id)));
    return (
      <NoticeBox
        mood="accent"
        text={t('rental.lessor.changed')}
        actions={[{ label: t('rental.lessor.useNew'), onPress: update }]}
      />
    );
  }
  return (
    !lessor.name && (
      <NoticeBox
        mood="accent"
        text={t('rental.lessor.missing')}
        actions={[{ label: t('common.add'), onPress: () => router.navigate('/rentals/lessor') }]}
      />
    )
  );
}
