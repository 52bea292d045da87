import { router } from 'expo-router';
import { View } from 'react-native';

import { deleteWithUndo } from '@/components/actions/tryAction';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { showMenu } from '@/components/overlay/askChoice';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { attachmentsOf } from '@/db/reads/attachments';
import type { PaperItem } from '@/db/reads/papers';
import { FileTiles } from '@/features/files/deferred';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { PAPER_ICONS, paperTitle } from '../paperText';

export function PaperRow({ paper, readOnly }: { paper: PaperItem; readOnly: boolean }) {
  const format = useFormat();
  const { t, day, today } = format;
  const { id, vehicleId, expiresOn, isRenewed } = paper;
  const files = useLog(attachmentsOf, id) ?? [];
  const title = paperTitle(format, paper);
  const isExpired = !!expiresOn && expiresOn < today;

  const edit = () => router.push({ pathname: '/papers/form', params: { id } });
  const menu = () =>
    showMenu(title, [
      { icon: 'create-outline', label: t('common.edit'), run: edit },
      !isRenewed && {
        icon: 'refresh-outline',
        label: t('papers.renew'),
        run: () => router.push({ pathname: '/papers/form', params: { vehicleId, renews: id } }),
      },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        destructive: true,
        run: () => deleteWithUndo((tx) => deleteEntry(tx, 'paper', id)),
      },
    ]);

  return (
    <View role="group" aria-label={title}>
      <EntryRow
        icon={PAPER_ICONS[paper.type]}
        title={title}
        detail={joinDetails(
          paper.number,
          expiresOn && t(isExpired ? 'papers.expiredOn' : 'papers.validUntil', { date: day(expiresOn) }),
          paper.note,
        )}
        figure={isExpired && !isRenewed && <StateTag mood="bad" label={t('papers.expired')} />}
        {...(!readOnly && { onPress: edit, onMenu: menu })}
      />
      {files.length > 0 && (
        <View className="-mt-3 pl-[3.25rem]">
          <FileTiles files={files} />
        </View>
      )}
    </View>
  );
}
