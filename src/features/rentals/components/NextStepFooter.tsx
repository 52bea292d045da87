import { ActionButton } from '@/components/controls/ActionButton';
import { PageFooter } from '@/components/layout/PageFooter';
import { confirmContract } from '@/db/commands/rentals';
import { type RentalStage, STAGES_BOOKED } from '@/domain/rentals/stage';
import { useFormat } from '@/store/selectors';

import { openContractPage, tryConfirming } from '../rentalActions';

/** The one thing that a contract needs next. */
export function NextStepFooter({ contractId: id, stage }: { contractId: string; stage: RentalStage }) {
  const { t } = useFormat();
  if (stage === 'completed' || stage === 'cancelled') return null;
  const phase = STAGES_BOOKED.includes(stage) ? 'checkout' : 'return';
  return (
    <PageFooter>
      {stage === 'draft' ? (
        <ActionButton label={t('rental.confirm')} onPress={() => tryConfirming((tx) => confirmContract(tx, id))} />
      ) : stage === 'returned' ? (
        <ActionButton label={t('rental.settle.title')} onPress={() => openContractPage('settle', id)} />
      ) : (
        <ActionButton label={t(`rental.handOver.${phase}`)} onPress={() => openContractPage('report', id, { phase })} />
      )}
    </PageFooter>
  );
}
