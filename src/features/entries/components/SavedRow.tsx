import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import type { MenuAction } from '@/components/overlay/askChoice';
import { useFormat } from '@/store/selectors';

import { editEntry, entryMenu, type EntryRef } from '../entryActions';

type Props = ComponentProps<typeof EntryRow> & {
  entry: EntryRef;
  readOnly?: boolean;
  marked?: boolean;
  moreActions?: (MenuAction | false)[];
};

/** A row with Edit and Delete. */
export function SavedRow({ entry, readOnly, marked, moreActions, ...row }: Props) {
  const { t } = useFormat();
  const actions = !readOnly && {
    onPress: () => editEntry(entry),
    onMenu: () => entryMenu(row.title, entry, moreActions),
  };
  return (
    <EntryRow lined {...actions} {...row}>
      {marked && (
        <View className="flex-row">
          <StateTag mood="bad" label={t('odometer.marked')} />
        </View>
      )}
    </EntryRow>
  );
}
