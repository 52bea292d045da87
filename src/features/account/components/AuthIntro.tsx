import { View } from 'react-native';

import { GlyphDisc } from '@/components/marks';
import { Txt } from '@/components/Txt';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

/** Says what signing in does to the records on this device, unless it is given another text. */
export function AuthIntro({ text }: { text?: string }) {
  const { t } = useFormat();
  const { profileKey, holder } = useStored((state) => state.account);
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
      <GlyphDisc icon={text ? 'key-outline' : 'cloud-outline'} />
      <Txt size="small" tone="muted" className="flex-1">
        {text ?? t(holder ? 'account.sessionOver' : profileKey ? 'account.joins' : 'account.pitch')}
      </Txt>
    </View>
  );
}
