import { type ReactNode, useSyncExternalStore } from 'react';

export type Overlay = { kind: 'sheet' | 'dialog'; title: string; body: ReactNode; dismiss: () => void };

let stack: Overlay[] = [];
const listeners = new Set<() => void>();

function setStack(next: Overlay[]) {
  stack = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useTopOverlay = () => useSyncExternalStore(subscribe, () => stack[stack.length - 1]);

/** Shows a sheet or dialog until its body answers. Dismissing it answers null. */
export function showOverlay<T>(
  kind: Overlay['kind'],
  title: string,
  body: (answer: (value: T | null) => void) => ReactNode,
) {
  return new Promise<T | null>((resolve) => {
    // A double tap opens it once.
    if (stack.some((open) => open.title === title)) return resolve(null);
    const answer = (value: T | null) => {
      setStack(stack.filter((open) => open !== overlay));
      resolve(value);
    };
    const overlay: Overlay = { kind, title, body: body(answer), dismiss: () => answer(null) };
    setStack([...stack, overlay]);
  });
}
