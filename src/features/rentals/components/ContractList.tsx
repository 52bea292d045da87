import { router } from 'expo-router';
import { useState } from 'react';

import { FloatingPill } from '@/components/buttons';
import { ChipWrap, PillChip } from '@/components/chips';
import { FilterChip } from '@/components/FilterChip';
import { StateTag } from '@/components/marks';
import { NothingHere } from '@/components/messages';
import { PagedList, usePaging } from '@/components/PagedList';
import { EntryRow } from '@/components/rows';
import { contractPage } from '@/db/reads/rentals';
import { dayPart, type RentalState } from '@/domain/rentals';
import { CONTRACT_STATES } from '@/domain/vocabulary';
import type { RecordListProps } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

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
          <NothingHere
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
