import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { NoticeBox } from '@/components/display/NoticeBox';
import { storageRisks } from '@/lib/device/storageRisks';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

/** Shows while the device's storage has this risk. */
export function StorageNotice({ about }: { about: keyof typeof storageRisks }) {
  const { t } = useFormat();
  const revision = useStored((state) => state.runtime.revision);
  const [applies, setApplies] = useState(false);
  useEffect(() => void storageRisks[about]().then(setApplies, () => undefined), [about, revision]);
  const backUp = { label: t('storage.backUp'), onPress: () => router.navigate('/my-data') };
  return applies ? <NoticeBox text={t(`storage.${about}`)} actions={about === 'mayBeCleared' ? [backUp] : []} /> : null;
}
