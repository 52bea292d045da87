import { clsx } from 'clsx';
import { View } from 'react-native';

import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { type Mood, TINTS } from './StateTag';

export type NoticeAction = { label: string; onPress: () => void };

type NoticeProps = { text: string; mood?: Mood; icon?: IconName; actions?: NoticeAction[]; flush?: boolean };

export function NoticeBox({ text, mood = 'due', icon = 'alert-circle-outline', actions = [], flush }: NoticeProps) {
  return (
    <View
      role={mood === 'bad' ? 'alert' : undefined}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-4 rounded-xl px-3',
        TINTS[mood],
        !flush && 'mx-4 my-2',
      )}
    >
      <View
        className={clsx('max-w-full grow flex-row gap-2', actions.length > 1 ? 'basis-full pt-2.5' : 'basis-52 py-2.5')}
      >
        <AppIcon name={icon} size={18} tone={mood} />
        <AppText size="small" tone={mood} className="min-w-0 flex-1">
          {text}
        </AppText>
      </View>
      {actions.map(({ label, onPress }) => (
        <TouchTarget key={label} onPress={onPress} className="min-w-11 max-w-full justify-center">
          <AppText size="small" weight="heavy" tone={mood}>
            {label}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}
