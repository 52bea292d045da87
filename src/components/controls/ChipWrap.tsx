import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ChipWrap({ children, className }: { children: ReactNode; className?: string }) {
  return <View className={clsx('flex-row flex-wrap items-center gap-x-2', className)}>{children}</View>;
}
