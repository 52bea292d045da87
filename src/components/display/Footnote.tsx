import { clsx } from 'clsx';

import { AppText } from './AppText';
import type { BoxProps } from './TintBox';

export function Footnote({ children, className }: BoxProps) {
  return (
    <AppText size="small" tone="muted" className={clsx('px-4 py-2', className)}>
      {children}
    </AppText>
  );
}
