import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { rentalPage, statesInUse, unfinishedRentals } from '@/db/reads/rentalLists';
import { inStageOrder, stageOf, STAGES_OUT } from '@/domain/rentals/stage';
import type { RecordListProps } from '@/features/entries/deferred';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import {
  CONTRACT_FILTERS,
  type ContractFilter,
  type ContractSection,
  FINISHED_STATES,
  sectionedRentals,
} from '../contractSections';
import { openRentalRates } from '../rentalActions';
import { useWallTime } from '../useWallTime';
import { ContractRow } from './ContractRow';
import { KnownDamageRows } from './KnownDamageRows';
import { YearProfit } from './YearProfit';

/** Without a vehicle it lists every contract. */
export function ContractList({ vehicle, header, search }: Partial<RecordListProps>) {
  const { t, today } = useFormat();
  const [now, paging] = [useWallTime(), usePaging()];
  const [filter, setFilter] = useState<ContractFilter>('all');
  const fleetSize = useStored(({ runtime }) => runtime.vehiclesInUse);
  const query = { today, vehicleId: vehicle?.id, search: search || undefined };
  const unfinished = useLog(unfinishedRentals, query);
  const finished = useLog(rentalPage, {
    ...query,
    states: FINISHED_STATES.filter((state) => filter === 'all' || filter === state),
    limit: paging.limit,
  });
  const states = useLog(statesInUse, vehicle?.id ?? null);

  const staged = inStageOrder(unfinished ?? [], now);
  const rentals =
    unfinished &&
    finished &&
    sectionedRentals(
      filter,
      staged,
      finished.map((rental) => ({ ...rental, stage: stageOf(rental, now) })),
    );
  const carsOut = new Set(staged.flatMap(({ stage, vehicleId }) => (STAGES_OUT.includes(stage) ? vehicleId : []))).size;
  const narrowed = filter !== 'all' || !!search;
  const filters = CONTRACT_FILTERS.filter(
    (value) => (value !== 'draft' && value !== 'cancelled') || value === filter || states?.includes(value),
  );

  const top = (
    <>
      {header}
      <ChipWrap className="px-4 pt-2">
        <ChipChoice
          label={t('common.filter')}
          options={filters.map((value) => ({
            value,
            label: t(value === 'all' ? 'common.all' : `rental.state.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </ChipWrap>
    </>
  );
  // Between what is going on and what is over.
  const overview = !narrowed && (
    <>
      {vehicle && <KnownDamageRows vehicle={vehicle} />}
      <YearProfit vehicleId={vehicle?.id} />{' '}
      {vehicle && (
        <LinkRow icon="cash-outline" label={t('rental.income')} onPress={() => router.navigate('/rentals/income')} />
      )}
      {!vehicle?.archived && (
        <LinkRow icon="pricetag-outline" label={t('rental.rates.title')} onPress={() => openRentalRates(vehicle?.id)} />
      )}
    </>
  );
  const heading = (section: ContractSection, isFirst: boolean) => (
    <>
      {section === 'earlier' && overview}
      {(!isFirst || (section === 'earlier' && !narrowed)) && <SectionDivider />}
      <View className="flex-row flex-wrap items-baseline justify-between">
        <SectionHeading title={t(`rental.section.${section}`)} />
        {section === 'out' && !vehicle && !narrowed && (
          <AppText size="caption" tone="muted" className="px-4">
            {t('rental.carsOut', { out: carsOut, count: fleetSize })}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <>
      <PagedList
        items={rentals}
        paging={{ ...paging, showMore: () => paging.showMore(finished?.length ?? 0) }}
        header={top}
        heading={({ section }, previous) => section && section !== previous?.section && heading(section, !previous)}
        footer={(rentals && rentals.at(-1)?.section !== 'earlier' && overview) || undefined}
        empty={
          <EmptyState
            icon="key-outline"
            title={t(narrowed ? 'common.noMatches' : 'rental.emptyTitle')}
            text={t(narrowed ? 'common.noMatchesText' : 'rental.emptyText')}
          />
        }
        row={(rental) => <ContractRow rental={rental} inVehicleTab={!!vehicle} />}
      />
      {!vehicle?.archived && (
        <FloatingPill
          label={t('rental.add')}
          onPress={() => router.navigate({ pathname: '/rentals/form', params: { vehicleId: vehicle?.id } })}
        />
      )}
    </>
  );
}
