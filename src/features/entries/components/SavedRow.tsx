import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import type { MenuAction } from '@/components/overlay/askChoice';
import { showFilesOf } from '@/features/files';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { editEntry, entryMenu, type EntryRef } from '../entryActions';

type Props = ComponentProps<typeof EntryRow> & {
  entry: EntryRef;
  readOnly?: boolean;
  marked?: boolean;
  /** How many files it has. */
  files?: number;
  moreActions?: (MenuAction | false)[];
};

/** A row with Edit and Delete. */
export function SavedRow({ entry, readOnly, marked, files = 0, moreActions = [], ...row }: Props) {
  const { t } = useFormat();
  const showFiles = () => showFilesOf(entry.id);
  const actions = readOnly
    ? files > 0 && { onPress: showFiles }
    : {
        onPress: () => editEntry(entry),
        onMenu: () =>
          entryMenu(row.title, entry, [
            files > 0 && { icon: 'attach-outline', label: t('job.showFiles'), run: showFiles },
            ...moreActions,
          ]),
      };
  return (
    <EntryRow
      lined
      {...actions}
      {...row}
      detail={joinDetails(row.detail, files > 0 && t('job.files', { count: files }))}
    >
      {marked && (
        <View className="flex-row">
          <StateTag mood="bad" label={t('odometer.marked')} />
        </View>
      )}
    </EntryRow>
  );
}
