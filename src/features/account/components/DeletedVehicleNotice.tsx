import { tryAction } from '@/components/actions/tryAction';
import { NoticeBox } from '@/components/display/NoticeBox';
import { dismissDeletedVehicles } from '@/store/account/accountSync';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

const dismiss = () => tryAction(dismissDeletedVehicles);

export function DeletedVehicleNotice() {
  const { t } = useFormat();
  const names = useStored((state) => state.sync.deletedVehicles);
  const count = useStored((state) => state.sync.lostEntries);
  const sentences: string[] = names.map((name) => t('sync.vehicleDeleted', { name }));
  if (count > 0) sentences.push(t('sync.entriesLost', { count }));
  if (sentences.length === 0) return null;
  return (
    <NoticeBox
      icon="trash-outline"
      text={sentences.join(' ')}
      actions={[{ label: t('sync.understood'), onPress: dismiss }]}
    />
  );
}
