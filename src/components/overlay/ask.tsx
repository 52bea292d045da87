import { clsx } from 'clsx';
import { useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { searchText } from '@/domain/searchText';
import { useFormat } from '@/store/selectors';

import type { Choice } from '../chips';
import { Glyph } from '../Glyph';
import { SearchBox } from '../SearchBox';
import { Footnote } from '../sections';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { present } from './overlayStack';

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
  const matching = options.filter(({ label, detail = '' }) => searchText(label, detail).includes(searchText(query)));

  const renderItem = ({ item }: { item: Choice<T> }) => {
    const checked = current && item.value === current.value;
    const tone = item.destructive ? 'bad' : checked ? 'accent' : 'ink';
    return (
      <Tap
        role={current ? 'radio' : 'button'}
        aria-checked={checked}
        onPress={() => onPick(item)}
        className="min-h-[3.25rem] flex-row items-center gap-3 px-4 py-2"
      >
        {item.icon && <Glyph name={item.icon} size={22} tone={tone === 'ink' ? 'muted' : tone} />}
        <View className="flex-1">
          <Txt weight={checked ? 'strong' : 'regular'} tone={tone}>
            {item.label}
          </Txt>
          {!!item.detail && (
            <Txt size="caption" tone="muted">
              {item.detail}
            </Txt>
          )}
        </View>
        {checked && <Glyph name="checkmark" tone="accent" />}
      </Tap>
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
  present<Choice<T>>('sheet', title, (answer) => (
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

type Question = { title: string; text?: string; yes: string; no?: string; destructive?: boolean };

function QuestionBody({ text, yes, no, destructive, answer }: Question & { answer: (agreed: boolean) => void }) {
  const { t } = useFormat();
  return (
    <>
      <ScrollView tabIndex={text ? 0 : undefined} contentContainerClassName="px-5 pb-5">
        <Txt size="small" tone="muted" className="text-center">
          {text}
        </Txt>
      </ScrollView>
      <View className="flex-row flex-wrap">
        {[false, true].map((agreed) => (
          <Tap
            key={String(agreed)}
            onPress={() => answer(agreed)}
            className="min-h-[3.25rem] max-w-full grow items-center justify-center border-t border-line px-3 py-2"
          >
            <Txt
              weight="strong"
              tone={!agreed ? 'muted' : destructive ? 'bad' : 'accent'}
              className="max-w-full text-center"
            >
              {agreed ? yes : (no ?? t('common.cancel'))}
            </Txt>
          </Tap>
        ))}
      </View>
    </>
  );
}

export const askYesNo = async (question: Question) =>
  (await present<boolean>('dialog', question.title, (answer) => <QuestionBody {...question} answer={answer} />)) ===
  true;
