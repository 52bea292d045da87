import { router } from 'expo-router';
import { useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { PagedList } from '@/components/lists/PagedList';
import { favouriteGarages } from '@/db/reads/garages';
import { garageOf, MOST_COMPARED } from '@/domain/garages/garages';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { Attribution } from '../components/Attribution';
import { GarageCard } from '../components/GarageCard';
import { showGarage } from '../components/GarageSheet';

export function FavouritesScreen() {
  const { t } = useFormat();
  const favourites = useLog(favouriteGarages, undefined);
  const [ticked, setTicked] = useState<string[]>();
  const ids = favourites?.map(({ id }) => id) ?? [];
  const chosen = ticked ? ids.filter((id) => ticked.includes(id)) : ids.length > MOST_COMPARED ? [] : ids;

  const row = (favourite: NonNullable<typeof favourites>[number]) => {
    const { id, name, address } = favourite;
    const checked = chosen.includes(id);
    const garage = garageOf(favourite);
    return (
      <GarageCard garage={garage} detail={address} onPress={() => showGarage(garage)}>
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
    <Page banded title={t('garages.favourites')}>
      <PagedList
        items={favourites}
        row={row}
        footer={ids.length > 0 ? <Attribution /> : undefined}
        empty={
          <EmptyState icon="star-outline" title={t('garages.noFavourites')} text={t('garages.noFavouritesText')} />
        }
      />
      {ids.length > 0 && (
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
