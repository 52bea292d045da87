import { searchText } from '@/domain/input/searchText';

import modelsByMake from './makes.json';

const known = (names: string[], typed: string) => names.find((name) => searchText(name) === searchText(typed));

export const MAKES = Object.keys(modelsByMake);

export const modelsOf = (make: string) => (modelsByMake as Record<string, string[]>)[known(MAKES, make) ?? ''] ?? [];

/** Null for a make or model that was typed freely. */
export const specIdOf = (make: string, model: string) =>
  known(modelsOf(make), model) ? searchText(`${make}/${model}`).replace(/\s/g, '-') : null;

export const completionsOf = (names: string[], typed: string) =>
  !typed.trim() || names.includes(typed)
    ? []
    : names.filter((name) => searchText(name).startsWith(searchText(typed))).slice(0, 4);
