import { and, or, sql, type SQLWrapper } from 'drizzle-orm';

import { searchText } from '@/domain/input/searchText';

import { isAmong } from '../bulk';

/** Every word must occur. `instr` gives no character of the query a special meaning. */
export const matchesWords = (column: SQLWrapper, query = '') =>
  and(
    ...searchText(query)
      .split(/\s+/)
      .filter(Boolean)
      .slice(0, 8)
      .map((word) => sql`instr(${column}, ${word})`),
  );

export const distinctNames = (names: string[], most: number) => [...new Set(names.filter(Boolean))].slice(0, most);

/** Or the row is of a type or category that the query names. */
export const matchesWordsOrTopic = (
  column: SQLWrapper,
  topic: SQLWrapper,
  { search, topics = [] }: { search?: string; topics?: string[] },
) => (topics.length > 0 ? or(matchesWords(column, search), isAmong(topic, topics)) : matchesWords(column, search));
