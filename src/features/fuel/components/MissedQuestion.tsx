import { NoticeBox } from '@/components/display/NoticeBox';
import type { Fuel } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

import { wordingOf } from '../fuelText';

export function MissedQuestion({ fuel, onAnswer }: { fuel: Fuel; onAnswer: (missed: boolean) => void }) {
  const { t } = useFormat();
  const actions = [
    { label: t('fill.doubt.missed'), onPress: () => onAnswer(true) },
    { label: t('fill.doubt.right'), onPress: () => onAnswer(false) },
  ];
  return <NoticeBox icon="help-circle-outline" text={t(`${wordingOf(fuel)}.doubt.question`)} actions={actions} />;
}
