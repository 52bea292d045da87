import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { NoticeBox } from '@/components/display/NoticeBox';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/lists/PagedList';
import { hasPosition } from '@/domain/garages/garages';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { Attribution } from '../components/Attribution';
import { GarageCard, StarButton } from '../components/GarageCard';
import { GarageMap } from '../components/GarageMap';
import { showGarage } from '../components/GarageSheet';
import { SearchControls } from '../components/SearchControls';
import { useDistanceUnit } from '../useDistanceUnit';
import { useGarageSearch } from '../useGarageSearch';

export function GarageFinderScreen() {
  const { t, distance } = useFormat();
  const unit = useDistanceUnit();
  const [prefersList, setAsList] = useState<boolean>();
  const search = useGarageSearch();
  const { centre, garages, starredIds, trouble } = search;

  // With nothing from a server, a map would hide the garages that have no position.
  const asList = prefersList ?? (!!trouble && !garages.every(hasPosition));
  const remedy =
    trouble === 'unreachable'
      ? { label: t('common.retry'), onPress: search.retry }
      : { label: t('garages.add'), onPress: () => router.navigate('/garages/form') };

  const actions = (
    <>
      <IconButton
        icon="star-outline"
        label={t('garages.mine')}
        onPress={() => router.navigate('/garages/favourites')}
      />
      <IconButton
        icon={asList ? 'map-outline' : 'list-outline'}
        label={t(asList ? 'garages.showMap' : 'garages.showList')}
        onPress={() => setAsList(!asList)}
      />
    </>
  );

  const list = (
    <PagedList
      items={garages}
      empty={<View />}
      row={(garage) => (
        <GarageCard
          garage={garage}
          detail={joinDetails(garage.metres !== null && distance(garage.metres, unit), garage.address)}
          onPress={() => showGarage(garage)}
        >
          <StarButton garage={garage} starred={starredIds.has(garage.id)} />
        </GarageCard>
      )}
    />
  );

  const map = centre && (
    <GarageMap
      {...{ centre, starredIds }}
      garages={garages.filter(hasPosition)}
      device={search.device}
      onPick={showGarage}
      onSearchArea={(area) => search.change({ area, q: undefined, by: undefined })}
    />
  );

  return (
    <Page title={t('garages.title')} actions={actions}>
      <SearchControls search={search} />
      {trouble && <NoticeBox text={t(`garages.trouble.${trouble}`)} actions={[remedy]} />}
      <View className="flex-1 bg-band">{asList ? list : map}</View>
      <Attribution />
    </Page>
  );
}
