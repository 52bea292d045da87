import type { ReactNode } from 'react';

export const WidgetKeeper = (): ReactNode => null;
