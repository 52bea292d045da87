import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, ScrollView, View } from 'react-native';

import { tryAction, tryWrite } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { showOverlay } from '@/components/overlay/overlayStack';
import { toggleFavourite } from '@/db/commands/garages';
import { savedGarages } from '@/db/reads/garages';
import { type AnyGarage, dialledNumber, isOwnGarage } from '@/domain/garages/garages';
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

function GarageSheet({ garage, onClose }: { garage: AnyGarage; onClose: () => void }) {
  const format = useFormat();
  const { t } = format;
  const starred = useLog(savedGarages, undefined)?.some((saved) => saved.starred && saved.garage.id === garage.id);
  const own = isOwnGarage(garage) ? garage : null;
  const edit = () => {
    onClose();
    router.navigate({ pathname: '/garages/form', params: { id: garage.id } });
  };
  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pb-1">
      {!!garage.address && (
        <Fact label={t('garages.address')}>
          <AppText selectable>{garage.address}</AppText>
        </Fact>
      )}
      {garage.services.length > 0 && (
        <Fact label={t('garages.servicesTitle')}>
          <ServiceTags garage={garage} />
        </Fact>
      )}
      <Fact label={t('garages.hours.title')}>
        <AppText>{hoursText(format, garage)}</AppText>
      </Fact>
      {!!own?.phone && (
        <ActionButton
          icon="call-outline"
          label={t('garages.call', { phone: own.phone })}
          onPress={() => tryAction(() => Linking.openURL(`tel:${dialledNumber(own.phone)}`))}
        />
      )}
      <ActionButton
        look={own?.phone || starred ? 'outline' : 'main'}
        icon={starred ? 'star' : 'star-outline'}
        label={t(starred ? 'garages.unstar' : 'garages.star')}
        onPress={() => tryWrite((tx) => toggleFavourite(tx, garage, garageName(format, garage)))}
      />
      {own && <ActionButton look="plain" label={t('common.edit')} onPress={edit} />}
    </ScrollView>
  );
}

export const showGarage = (garage: AnyGarage) =>
  void showOverlay('sheet', garageName(currentFormat(), garage), (answer) => (
    <GarageSheet garage={garage} onClose={() => answer(null)} />
  ));
