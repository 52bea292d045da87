import { router } from 'expo-router';
import { View } from 'react-native';

import { writeWithUndo } from '@/components/actions/tryAction';
import { AppIcon } from '@/components/display/AppIcon';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { showMenu } from '@/components/overlay/askChoice';
import { joinGarageName } from '@/db/commands/garages';
import { undoable } from '@/db/commands/undo';
import { type SavedGarage, typedGarageNames } from '@/db/reads/garages';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

/** The names in the user's jobs that are no garage yet. Each can become one, or join a saved one. */
export function TypedNames({ saved }: { saved: SavedGarage[] }) {
  const { t } = useFormat();
  const names = useLog(typedGarageNames, undefined) ?? [];
  if (names.length === 0) return null;

  const offer = (typedName: string) =>
    showMenu(typedName, [
      {
        icon: 'add',
        label: t('garages.addAsNew'),
        run: () => router.navigate({ pathname: '/garages/form', params: { typedName } }),
      },
      ...saved.map(({ id, garage: { name, address } }) => ({
        icon: 'link-outline' as const,
        label: t('garages.sameAs', { name }),
        detail: address,
        run: () =>
          writeWithUndo(t('common.saved'), (tx) => undoable(tx, () => joinGarageName(tx, typedName, { id, name }))),
      })),
    ]);

  return (
    <View className="mx-4 mt-3 rounded-xl bg-surface pb-1">
      <SectionHeading title={t('garages.typedNames')} />
      {names.map(({ name, visits }) => (
        <EntryRow
          key={name}
          title={name}
          detail={t('serviceHistory.visits', { count: visits })}
          figure={<AppIcon name="add-circle-outline" size={24} tone="accent" />}
          onPress={() => offer(name)}
        />
      ))}
    </View>
  );
}
