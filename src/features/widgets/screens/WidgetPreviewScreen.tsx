import { Platform, View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { widgetFacts } from '@/db/reads/widgets';
import { WIDGET_KINDS } from '@/domain/widgets/widgets';
import { useLog } from '@/store/queries/useLog';
import { useFormat, useSettings } from '@/store/selectors';

import { CardPreview } from '../components/CardPreview';
import { widgetTimelines } from '../widgetCards';

const GUIDES = Platform.select<('web' | 'ios' | 'android')[]>({
  ios: ['ios'],
  android: ['android'],
  default: ['web', 'ios', 'android'],
});

export function WidgetPreviewScreen() {
  const format = useFormat();
  const { t } = format;
  const { activeVehicleId } = useSettings();
  const facts = useLog(widgetFacts, format.today);
  const timelines = facts && widgetTimelines(format, facts, activeVehicleId);
  return (
    <Page banded title={t('widgets.title')}>
      {timelines && (
        <ScrollArea>
          {WIDGET_KINDS.map((kind) => (
            <View key={kind} className="pt-4">
              {timelines[kind][0] && <CardPreview card={timelines[kind][0]} />}
              <Footnote>{t(`widgets.about.${kind}`)}</Footnote>
            </View>
          ))}
          <SectionHeading title={t('widgets.howToAdd')} />
          {GUIDES.map((guide) => (
            <Footnote key={guide}>{t(`widgets.guide.${guide}`)}</Footnote>
          ))}
        </ScrollArea>
      )}
    </Page>
  );
}
