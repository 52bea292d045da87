import { and, sql, type SQLWrapper } from 'drizzle-orm';

import { searchText } from '@/domain/searchText';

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
