import { useLocalSearchParams } from 'expo-router';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { type CostedGarage, garagesWithCosts } from '@/db/reads/garages';
import { MOST_COMPARED } from '@/domain/garages/garages';
import { type Format, NO_FIGURE } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { Attribution } from '../components/Attribution';
import { hoursText, serviceNames } from '../garageText';

// Narrower columns would break words, so with large text they scroll sideways.
const NARROWEST_COLUMN = 96;

/** A word joiner keeps 08:00–18:00 on one line. */
const withWholeRanges = (text: string) => text.replace(/–/g, '–\u2060');

type Topic = { label: string; text: (garage: CostedGarage) => string | null; isFigure?: boolean };

function topicsIn(format: Format): Topic[] {
  const { t, money } = format;
  return [
    { label: t('garages.spent'), text: ({ total }) => (total > 0 ? money(total) : null), isFigure: true },
    { label: t('garages.average'), text: ({ average }) => (average === null ? null : money(average)), isFigure: true },
    { label: t('garages.visits'), text: ({ visits }) => format.number(visits) },
    { label: t('garages.lastVisit'), text: ({ lastDate }) => lastDate && format.day(lastDate) },
    { label: t('garages.servicesTitle'), text: (garage) => serviceNames(format, garage).join('\n') },
    { label: t('garages.hours.title'), text: (garage) => hoursText(format, garage) },
    { label: t('garages.address'), text: ({ address }) => address },
    { label: t('garages.phone'), text: ({ phone }) => phone },
  ];
}

export function ComparisonScreen() {
  const format = useFormat();
  const { t } = format;
  const { fontScale } = useWindowDimensions();
  const ids = String(useLocalSearchParams().ids).split(',');
  const garages = useLog(garagesWithCosts, undefined)
    ?.filter(({ id }) => ids.includes(id))
    .slice(0, MOST_COMPARED);
  if (!garages?.length) return <MissingPage record={garages && null} />;

  return (
    <Page title={t('garages.compare')}>
      <ScrollArea>
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow px-4">
          <View className="grow" style={{ width: garages.length * NARROWEST_COLUMN * fontScale }}>
            <View className="flex-row gap-2 border-b border-line py-4">
              {garages.map(({ id, name }) => (
                <AppText key={id} role="heading" size="small" weight="heavy" tone="accent" className="min-w-0 flex-1">
                  {name}
                </AppText>
              ))}
            </View>
            {topicsIn(format).map(({ label, text, isFigure }) => (
              <View key={label} className="gap-1 border-b border-line py-3">
                <AppText size="caption" tone="muted">
                  {label}
                </AppText>
                <View className="flex-row gap-2">
                  {garages.map((garage) => {
                    const value = text(garage) || NO_FIGURE;
                    const spoken = `${garage.name}, ${label}: ${value}`;
                    return (
                      <View key={garage.id} accessible role="group" aria-label={spoken} className="flex-1">
                        <AppText size={isFigure ? 'body' : 'small'} weight={isFigure ? 'heavy' : 'regular'}>
                          {withWholeRanges(value)}
                        </AppText>
                      </View>
                    );
                  })}
                </View>
              </View>
            ))}
          </View>
        </ScrollView>
        <Footnote>{t('garages.costsNote')}</Footnote>
        <Attribution />
      </ScrollArea>
    </Page>
  );
}
