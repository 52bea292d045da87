import { searchText } from '@/domain/input/searchText';
import { and, or, type SQL, sql, type SQLWrapper } from '@/libraries/drizzle';

/** `labels` are the app's own words that rows show, in the user's language, by what they stand for. */
export type WordQuery = { search?: string; labels?: Record<string, string> };

/**
 * Every word must occur in the column, or in a label that the row shows. `instr` gives no character of the query a
 * special meaning.
 */
export const matchesWords = (
  column: SQLWrapper,
  { search = '', labels = {} }: WordQuery,
  shows?: (topic: string) => SQL | undefined,
) =>
  and(
    ...searchText(search)
      .split(/\s+/)
      .filter(Boolean)
      .slice(0, 8)
      .map((word) => {
        const topics = Object.keys(labels).filter((topic) => searchText(labels[topic] ?? '').includes(word));
        return or(sql`instr(${column}, ${word})`, ...topics.map((topic) => shows?.(topic)));
      }),
  );

export const distinctNames = (names: string[], most: number) => [...new Set(names.filter(Boolean))].slice(0, most);
