import { Linking } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppText } from '@/components/display/AppText';
import { useFormat } from '@/store/selectors';

const LICENCE = 'https://www.openstreetmap.org/copyright';

export function Attribution() {
  const { t } = useFormat();
  return (
    <TouchTarget role="link" onPress={() => tryAction(() => Linking.openURL(LICENCE))} className="justify-center px-4">
      <AppText size="tiny" tone="muted" className="text-center">
        {t('garages.attribution')}
      </AppText>
    </TouchTarget>
  );
}
