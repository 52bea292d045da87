import { Pressable, View } from 'react-native';

import { takeTap } from '../controls/tapGuard';
import { Toggle } from '../controls/Toggle';
import { AppText } from '../display/AppText';

type ToggleProps = {
  label: string;
  hint?: string;
  heading?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function ToggleRow({ label, hint, heading, value, onChange }: ToggleProps) {
  return (
    <View className="mx-4 min-h-14 flex-row items-center gap-3 border-b border-line">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => takeTap(event) && onChange(!value)}
        className="flex-1 justify-center self-stretch py-2"
      >
        {heading ? (
          <AppText weight="heavy">{label}</AppText>
        ) : (
          <AppText size="small" tone="muted">
            {label}
          </AppText>
        )}
        {hint && (
          <AppText size="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} />
    </View>
  );
}
