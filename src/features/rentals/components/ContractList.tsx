import { router } from 'expo-router';
import { useState } from 'react';

import { ChipWrap } from '@/components/controls/ChipWrap';
import { FilterChip } from '@/components/controls/FilterChip';
import { FloatingPill } from '@/components/controls/FloatingPill';
import { PillChip } from '@/components/controls/PillChip';
import { EmptyState } from '@/components/display/EmptyState';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { PagedList, usePaging } from '@/components/lists/PagedList';
import { contractPage } from '@/db/reads/rentals';
import { CONTRACT_STATES } from '@/domain/records/vocabulary';
import { dayPart, type RentalState } from '@/domain/rentals/contracts';
import type { RecordListProps } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { contractMenu, openRental } from '../rentalActions';

const MOODS = { draft: 'muted', active: 'accent', completed: 'good', cancelled: 'muted' } as const;

export function ContractTag({ state }: { state: RentalState }) {
  return <StateTag mood={MOODS[state]} label={useFormat().t(`rental.state.${state}`)} />;
}

/** Without a vehicle it lists every contract. */
export function ContractList({ vehicle, header, search }: Partial<RecordListProps>) {
  const { t, nearDay, money } = useFormat();
  const paging = usePaging();
  const [state, setState] = useState<RentalState | null>(null);
  const contracts = useLog(contractPage, { vehicleId: vehicle?.id, state, search: search ?? '', limit: paging.limit });
  const narrowed = state ?? search;
  const states = CONTRACT_STATES.map((value) => ({ value, label: t(`rental.state.${value}`) }));

  const top = (
    <>
      {header}
      <ChipWrap className="justify-between px-4 pt-2">
        <FilterChip
          label={t('common.filter')}
          allLabel={t('rental.all')}
          options={states}
          value={state}
          onChange={setState}
        />
        <PillChip icon="cash-outline" label={t('rental.income')} onPress={() => router.navigate('/rentals/income')} />
      </ChipWrap>
    </>
  );

  return (
    <>
      <PagedList
        items={contracts}
        paging={paging}
        header={top}
        empty={
          <EmptyState
            icon="key-outline"
            title={t(narrowed ? 'common.noMatches' : 'rental.emptyTitle')}
            text={t(narrowed ? 'common.noMatchesText' : 'rental.emptyText')}
          />
        }
        row={(contract) => (
          <EntryRow
            lined
            title={contract.renterName}
            detail={joinDetails(
              !vehicle && contract.vehicleName,
              `${nearDay(dayPart(contract.start))} – ${nearDay(dayPart(contract.end))}`,
              money(contract.price),
            )}
            figure={
              contract.clashes ? (
                <StateTag mood="bad" label={t('rental.clash')} />
              ) : (
                <ContractTag state={contract.state} />
              )
            }
            onPress={() => openRental(contract.id)}
            onMenu={vehicle?.archived ? undefined : () => contractMenu(contract)}
          />
        )}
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
