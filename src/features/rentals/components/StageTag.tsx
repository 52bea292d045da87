import { StateTag } from '@/components/display/StateTag';
import type { RentalStage } from '@/domain/rentals/stage';
import { useFormat } from '@/store/selectors';

const LOOKS = {
  overdue: ['bad', 'overdue'],
  dueBack: ['due', 'today'],
  pickUp: ['due', 'today'],
  returned: ['due', 'returned'],
  out: ['good', 'out'],
  booked: ['accent', 'booked'],
  draft: ['muted', 'draft'],
  completed: ['muted', 'completed'],
  cancelled: ['muted', 'cancelled'],
} as const;

export function StageTag({ stage }: { stage: RentalStage }) {
  const [mood, word] = LOOKS[stage];
  return <StateTag mood={mood} label={useFormat().t(`rental.state.${word}`)} />;
}
