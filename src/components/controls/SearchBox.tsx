import { TextInput, View } from 'react-native';

import { LIMITS } from '@/domain/records/limits';

import { AppIcon } from '../display/AppIcon';
import { usePalette } from '../theme/useScheme';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
};

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: Props) {
  return (
    <View className="min-h-11 grow flex-row items-center gap-2 rounded-lg border border-line bg-surface px-3 web:focus-within:border-accent">
      <AppIcon name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        returnKeyType="search"
        className="min-h-11 w-16 flex-1 font-regular text-[1rem] text-ink web:outline-none"
      />
    </View>
  );
}
