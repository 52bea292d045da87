import { dequal } from 'dequal';

/** `shown` is what the form gives untouched, so a value that was only rounded for the screen is no change. */
export const changedFields = <Entry extends object>(shown: Entry, entered: Entry) =>
  Object.fromEntries(
    Object.entries(entered).filter(([name, value]) => !dequal(value, shown[name as keyof Entry])),
  ) as Partial<Entry>;
