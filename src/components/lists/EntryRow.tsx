import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/store/selectors';

import type { ButtonProps } from '../controls/ActionButton';
import { IconButton } from '../controls/IconButton';
import { TouchTarget } from '../controls/TouchTarget';
import type { IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { IconCircle } from '../display/IconCircle';

type EntryProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** At the right: an amount, or a tag. */
  figure?: ReactNode;
  subFigure?: string;
  /** Makes the figures a control of their own. */
  figureAction?: ButtonProps | false;
  /** Below the row's text, such as a tag or a meter. */
  children?: ReactNode;
  onPress?: () => void;
  onMenu?: () => void;
  lined?: boolean;
};

// The figure moves under such a title before the word would break.
const LONG_WORD = /[^\s\d]{13}/;
// A longer one holds a note, which the entry's form shows in full.
const LONGEST_WHOLE_DETAIL = 140;

/** One record in a list. */
export function EntryRow({
  title,
  detail,
  icon,
  figure,
  subFigure,
  figureAction,
  children,
  onPress,
  onMenu,
  lined,
}: EntryProps) {
  const { t } = useFormat();
  const Body = onPress ? TouchTarget : View;
  const figures = (
    <>
      {typeof figure === 'string' ? <AppText weight="heavy">{figure}</AppText> : figure}
      {subFigure && (
        <AppText size="caption" weight="strong" tone="accent">
          {subFigure}
        </AppText>
      )}
    </>
  );
  return (
    <View className={clsx('mx-4 flex-row items-center', lined && 'border-b border-line')}>
      <Body onPress={onPress} className="flex-1 flex-row items-center gap-3 py-2.5">
        {icon && <IconCircle icon={icon} />}
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className={clsx('max-w-full grow', LONG_WORD.test(title) ? 'basis-44' : 'basis-28')}>
              <AppText weight="strong">{title}</AppText>
              {!!detail && (
                <AppText
                  size="caption"
                  tone="muted"
                  numberOfLines={detail.length > LONGEST_WHOLE_DETAIL ? 3 : undefined}
                >
                  {detail}
                </AppText>
              )}
            </View>
            {!figureAction && <View className="max-w-full items-end">{figures}</View>}
          </View>
          {children}
        </View>
      </Body>
      {figureAction && (
        <TouchTarget
          aria-label={figureAction.label}
          onPress={figureAction.onPress}
          className="min-w-11 max-w-[45%] items-end justify-center self-stretch pl-3"
        >
          {figures}
        </TouchTarget>
      )}
      {onMenu && (
        <View className="-mr-3">
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            tone="muted"
            label={t('common.optionsFor', { name: title })}
            onPress={onMenu}
          />
        </View>
      )}
    </View>
  );
}
