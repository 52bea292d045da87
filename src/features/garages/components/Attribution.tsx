import { Linking } from 'react-native';

import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { attempt } from '@/providers/attempt';
import { useFormat } from '@/store/selectors';

const LICENCE = 'https://www.openstreetmap.org/copyright';

export function Attribution() {
  const { t } = useFormat();
  return (
    <Tap role="link" onPress={() => attempt(() => Linking.openURL(LICENCE))} className="justify-center px-4">
      <Txt size="tiny" tone="muted" className="text-center">
        {t('garages.attribution')}
      </Txt>
    </Tap>
  );
}
