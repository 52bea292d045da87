import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/buttons';
import { present } from '@/components/overlay/overlayStack';
import { Txt } from '@/components/Txt';
import { favouriteGarages } from '@/db/reads/garages';
import type { Garage } from '@/domain/garages';
import { attemptWrite } from '@/providers/attempt';
import { currentFormat, useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

import { garageName, hoursText } from '../garageText';
import { toggleFavourite } from '../toggleFavourite';
import { ServiceTags } from './ServiceTags';

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <Txt size="caption" tone="muted">
        {label}
      </Txt>
      {children}
    </View>
  );
}

function GarageSheet({ garage }: { garage: Garage }) {
  const format = useFormat();
  const { t } = format;
  const starred = useLog(favouriteGarages, undefined)?.some(({ providerId }) => providerId === garage.id);
  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pb-1">
      {!!garage.address && (
        <Fact label={t('garages.address')}>
          <Txt selectable>{garage.address}</Txt>
        </Fact>
      )}
      <Fact label={t('garages.servicesTitle')}>
        <ServiceTags garage={garage} />
      </Fact>
      <Fact label={t('garages.hours.title')}>
        <Txt>{hoursText(format, garage)}</Txt>
      </Fact>
      <ActionButton
        look={starred ? 'outline' : 'main'}
        icon={starred ? 'star' : 'star-outline'}
        label={t(starred ? 'garages.unstar' : 'garages.star')}
        onPress={() => attemptWrite((tx) => toggleFavourite(tx, format, garage))}
      />
    </ScrollView>
  );
}

export const showGarage = (garage: Garage) =>
  void present('sheet', garageName(currentFormat(), garage), () => <GarageSheet garage={garage} />);
