import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { showOverlay } from '@/components/overlay/overlayStack';
import { toggleFavourite } from '@/db/commands/garages';
import { favouriteGarages } from '@/db/reads/garages';
import type { Garage } from '@/domain/garages/garages';
import { useLog } from '@/store/queries/useLog';
import { currentFormat, useFormat } from '@/store/selectors';

import { garageName, hoursText } from '../garageText';
import { ServiceTags } from './ServiceTags';

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <AppText size="caption" tone="muted">
        {label}
      </AppText>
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
          <AppText selectable>{garage.address}</AppText>
        </Fact>
      )}
      <Fact label={t('garages.servicesTitle')}>
        <ServiceTags garage={garage} />
      </Fact>
      <Fact label={t('garages.hours.title')}>
        <AppText>{hoursText(format, garage)}</AppText>
      </Fact>
      <ActionButton
        look={starred ? 'outline' : 'main'}
        icon={starred ? 'star' : 'star-outline'}
        label={t(starred ? 'garages.unstar' : 'garages.star')}
        onPress={() => tryWrite((tx) => toggleFavourite(tx, garage, garageName(format, garage)))}
      />
    </ScrollView>
  );
}

export const showGarage = (garage: Garage) =>
  void showOverlay('sheet', garageName(currentFormat(), garage), () => <GarageSheet garage={garage} />);
