import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { IconCircle } from '@/components/display/IconCircle';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

/** Says what signing in does to the records on this device, unless it is given another text. */
export function AuthIntro({ text }: { text?: string }) {
  const { t } = useFormat();
  const { profileKey, holder } = useStored((state) => state.account);
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
      <IconCircle icon={text ? 'key-outline' : 'cloud-outline'} />
      <AppText size="small" tone="muted" className="min-w-0 flex-1">
        {text ?? t(holder ? 'account.sessionOver' : profileKey ? 'account.joins' : 'account.pitch')}
      </AppText>
    </View>
  );
}
