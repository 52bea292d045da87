import { isPlainObject } from '@reduxjs/toolkit';

type Tree = Record<string, unknown>;

const identityOf = (item: unknown, index: number) => (isPlainObject(item) && 'id' in item ? item.id : index);

/** Reuses each part of the last answer that is equal in the new one, so that only changed rows are drawn again. */
export function keepingSameParts(last: unknown, next: unknown): unknown {
  if (Array.isArray(last) && Array.isArray(next)) {
    const before = new Map(last.map((item, index) => [identityOf(item, index), item]));
    const items = next.map((item, index) => keepingSameParts(before.get(identityOf(item, index)), item));
    return items.length === last.length && items.every((item, index) => item === last[index]) ? last : items;
  }
  if (!isPlainObject(last) || !isPlainObject(next)) return next;
  const entries = Object.entries(next).map(
    ([key, value]) => [key, keepingSameParts((last as Tree)[key], value)] as const,
  );
  const isSame =
    entries.length === Object.keys(last).length &&
    entries.every(([key, value]) => key in last && value === (last as Tree)[key]);
  return isSame ? last : Object.fromEntries(entries);
}
