import { NoticeBox } from '@/components/display/NoticeBox';
import { useFormat } from '@/store/selectors';

export function MissedQuestion({ onAnswer }: { onAnswer: (missed: boolean) => void }) {
  const { t } = useFormat();
  const actions = [
    { label: t('fill.doubt.missed'), onPress: () => onAnswer(true) },
    { label: t('fill.doubt.right'), onPress: () => onAnswer(false) },
  ];
  return <NoticeBox icon="help-circle-outline" text={t('fill.doubt.question')} actions={actions} />;
}
