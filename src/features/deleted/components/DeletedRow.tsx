import { View } from 'react-native';

import { showDone, tryWrite } from '@/components/actions/tryAction';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { EntryRow } from '@/components/lists/EntryRow';
import { askYesNo } from '@/components/overlay/askYesNo';
import { forgetDeletedEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import type { DeletedItem } from '@/db/reads/deletedEntries';
import { dayOf, plusDays } from '@/domain/measures/calendar';
import { LIMITS } from '@/domain/records/limits';
import { joinDetails } from '@/i18n/format';
import { sweepFiles } from '@/store/profile/storedFiles';
import { useFormat } from '@/store/selectors';

import { describeDeleted } from '../describeDeleted';

export function DeletedRow({ item }: { item: DeletedItem }) {
  const format = useFormat();
  const { t } = format;
  const { icon, title, date, cents } = describeDeleted(format, item);

  const putBack = async () => (await tryWrite((tx) => putBackEntry(tx, item.id))) && showDone(t('deleted.isBack'));
  const forget = async () =>
    (await askYesNo({
      title: t('vehicle.deleteTitle', { name: title }),
      text: t('vehicle.deleteEmptyText'),
      yes: t('common.delete'),
      destructive: true,
    })) && tryWrite((tx) => forgetDeletedEntry(tx, item.id)).then(sweepFiles);

  return (
    <View role="group" aria-label={title} className="border-b border-line pb-1.5">
      <EntryRow
        icon={icon}
        title={title}
        figure={cents ? format.money(cents) : undefined}
        detail={joinDetails(
          date && format.day(date),
          item.vehicle?.name,
          item.files > 0 && t('job.files', { count: item.files }),
          t('deleted.until', { date: format.nearDay(plusDays(dayOf(item.deletedAt), LIMITS.deletedDays)) }),
        )}
      />
      <ChipWrap className="justify-end px-4">
        <PillChip label={t('deleted.deleteNow')} onPress={forget} />
        <PillChip highlighted label={t('deleted.putBack')} onPress={putBack} />
      </ChipWrap>
    </View>
  );
}
