import { ScrollView } from 'react-native';

import { AppText } from '../display/AppText';
import { showOverlay } from './overlayStack';

export const showExplanation = (title: string, text: string) =>
  showOverlay('sheet', title, () => (
    <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4">
      <AppText tone="muted">{text}</AppText>
    </ScrollView>
  ));
