import { clsx } from 'clsx';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { matchesSearch } from '@/domain/input/searchText';
import { useFormat } from '@/store/selectors';

import type { Choice } from '../controls/ChipChoice';
import { SearchBox } from '../controls/SearchBox';
import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { Footnote } from '../display/Footnote';
import { showOverlay } from './overlayStack';

const MOST_WITHOUT_SEARCH = 24;

type ListProps<T> = {
  title: string;
  options: Choice<T>[];
  current?: { value: T };
  onPick: (choice: Choice<T>) => void;
};

function ChoiceList<T>({ title, options, current, onPick }: ListProps<T>) {
  const { t } = useFormat();
  const [query, setQuery] = useState('');
  const searchable = options.length > MOST_WITHOUT_SEARCH;
  const matching = options.filter(({ label, detail = '' }) => matchesSearch(query, label, detail));

  const renderItem = ({ item }: { item: Choice<T> }) => {
    const checked = current && item.value === current.value;
    const tone = item.destructive ? 'bad' : checked ? 'accent' : 'ink';
    return (
      <TouchTarget
        role={current ? 'radio' : 'button'}
        aria-checked={checked}
        onPress={() => onPick(item)}
        className="min-h-[3.25rem] flex-row items-center gap-3 px-4 py-2"
      >
        {item.icon && <AppIcon name={item.icon} size={22} tone={tone === 'ink' ? 'muted' : tone} />}
        <View className="flex-1">
          <AppText weight={checked ? 'strong' : 'regular'} tone={tone}>
            {item.label}
          </AppText>
          {!!item.detail && (
            <AppText size="caption" tone="muted">
              {item.detail}
            </AppText>
          )}
        </View>
        {checked && <AppIcon name="checkmark" tone="accent" />}
      </TouchTarget>
    );
  };

  return (
    <View className={clsx('shrink', searchable && 'h-[36rem]')}>
      {searchable && (
        <View className="flex-row px-4 pb-2">
          <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        role={current && 'radiogroup'}
        aria-label={current && title}
        data={matching}
        keyExtractor={({ value }) => String(value)}
        renderItem={renderItem}
        initialNumToRender={MOST_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Footnote>{t('common.noMatches')}</Footnote>}
      />
    </View>
  );
}

/** A sheet of options, with `current` ticked. Null if it was dismissed. */
export const askChoice = <T,>(title: string, options: Choice<T>[], current?: { value: T }) =>
  showOverlay<Choice<T>>('sheet', title, (answer) => (
    <ChoiceList title={title} options={options} current={current} onPick={answer} />
  ));

export type MenuAction = Omit<Choice<never>, 'value'> & { run: () => unknown };

/** A sheet of things to do. False entries are left out. */
export async function showMenu(title: string, entries: (MenuAction | false | null | undefined)[]) {
  const actions = entries.filter((entry) => !!entry);
  const picked = await askChoice(
    title,
    actions.map((action, value) => ({ ...action, value })),
  );
  if (picked) await actions[picked.value]?.run();
}
