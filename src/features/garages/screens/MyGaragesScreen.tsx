import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { PagedList } from '@/components/lists/PagedList';
import { type SavedGarage, savedGarages } from '@/db/reads/garages';
import { isOwnGarage, MOST_COMPARED } from '@/domain/garages/garages';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { Attribution } from '../components/Attribution';
import { GarageCard, StarButton } from '../components/GarageCard';
import { showGarage } from '../components/GarageSheet';
import { TypedNames } from '../components/TypedNames';

export function MyGaragesScreen() {
  const { t } = useFormat();
  const saved = useLog(savedGarages, undefined);
  const [ticked, setTicked] = useState<string[]>();
  const ids = saved?.map(({ id }) => id) ?? [];
  const chosen = ticked ? ids.filter((id) => ticked.includes(id)) : ids.length > MOST_COMPARED ? [] : ids;

  const row = ({ id, garage, starred }: SavedGarage) => {
    const { name, address } = garage;
    const checked = chosen.includes(id);

    return (
      <GarageCard
        garage={garage}
        detail={joinDetails(address, isOwnGarage(garage) && garage.phone)}
        onPress={() => showGarage(garage)}
      >
        <StarButton garage={garage} starred={starred} />
        <TouchTarget
          role="checkbox"
          aria-checked={checked}
          aria-label={t('garages.compareNamed', { name })}
          disabled={!checked && chosen.length === MOST_COMPARED}
          onPress={() => setTicked(checked ? chosen.filter((other) => other !== id) : [...chosen, id])}
          className="min-w-11 items-center justify-center"
        >
          <AppIcon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'accent' : 'muted'} />
        </TouchTarget>
      </GarageCard>
    );
  };

  return (
    <Page banded title={t('garages.mine')}>
      <View className="flex-1">
        <PagedList
          items={saved}
          row={row}
          footer={
            <>
              <TypedNames saved={saved ?? []} />
              {saved?.some(({ garage }) => !isOwnGarage(garage)) && <Attribution />}
            </>
          }
          empty={<EmptyState icon="star-outline" title={t('garages.emptyTitle')} text={t('garages.emptyText')} />}
        />
        <FloatingPill label={t('garages.add')} onPress={() => router.navigate('/garages/form')} />
      </View>
      {ids.length > 1 && (
        <PageFooter>
          <AppText size="small" tone="muted" className="text-center">
            {t('garages.compareHint')}
          </AppText>
          <ActionButton
            label={t('garages.compare')}
            disabled={chosen.length < 2}
            onPress={() => router.navigate({ pathname: '/garages/compare', params: { ids: chosen.join() } })}
          />
        </PageFooter>
      )}
    </Page>
  );
}
