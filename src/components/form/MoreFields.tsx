import { type ReactNode, useState } from 'react';

import { useFormat } from '@/store/selectors';

import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

/** Fields that most entries don't need. `needed` brings them into sight, as when one has a value or an error. */
export function MoreFields({ needed, children }: { needed: boolean; children: ReactNode }) {
  const { t } = useFormat();
  const [opened, setOpened] = useState(needed);
  if (needed && !opened) setOpened(true);
  if (opened) return children;
  return (
    <TouchTarget
      aria-expanded={false}
      onPress={() => setOpened(true)}
      className="flex-row items-center gap-1 self-start px-4"
    >
      <AppText size="small" weight="strong" tone="accent">
        {t('common.moreDetails')}
      </AppText>
      <AppIcon name="chevron-down" size={16} tone="accent" />
    </TouchTarget>
  );
}
