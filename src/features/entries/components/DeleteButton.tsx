import { deleteWithUndo } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { leaveScreen } from '@/components/layout/leaveScreen';
import type { Undo } from '@/db/commands/undo';
import type { Transaction } from '@/db/transaction';
import { useFormat } from '@/store/selectors';

type Props = { remove: (tx: Transaction) => Promise<Undo>; form: { release: () => void } };

/** In the header of a form that edits something saved. */
export function DeleteButton({ remove, form }: Props) {
  const { t } = useFormat();
  const removeAndLeave = async () => {
    if (!(await deleteWithUndo(remove))) return;
    form.release();
    leaveScreen();
  };
  return <IconButton icon="trash-outline" label={t('common.delete')} onPress={removeAndLeave} />;
}
