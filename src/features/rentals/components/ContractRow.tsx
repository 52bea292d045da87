import { AppText } from '@/components/display/AppText';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { BINDING_STATES } from '@/domain/rentals/contracts';
import { lateAmong, sumOfOpen } from '@/domain/rentals/ledger';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { StagedRental } from '../contractSections';
import { contractMenu, openRental } from '../rentalActions';
import { renterText, stageText } from '../rentalText';
import { StageTag } from './StageTag';

export function ContractRow({ rental, inVehicleTab }: { rental: StagedRental; inVehicleTab: boolean }) {
  const format = useFormat();
  const { t, money } = format;
  const late = sumOfOpen(lateAmong(rental.unpaid));
  const isPaid = BINDING_STATES.includes(rental.state) && rental.unpaid.length === 0;
  return (
    <EntryRow
      title={renterText(format, rental)}
      detail={joinDetails(!inVehicleTab && joinDetails(rental.vehicleName, rental.plate), stageText(format, rental))}
      figure={
        <>
          {rental.clashes ? <StateTag mood="bad" label={t('rental.clash')} /> : <StageTag stage={rental.stage} />}
          <AppText size="caption" tone={late ? 'bad' : 'muted'}>
            {late
              ? t('rental.amountLate', { amount: money(late) })
              : isPaid
                ? t('rental.payment.paid')
                : money(rental.total)}
          </AppText>
        </>
      }
      onPress={() => openRental(rental.id)}
      onMenu={inVehicleTab ? () => contractMenu(rental, rental) : undefined}
    />
  );
}
