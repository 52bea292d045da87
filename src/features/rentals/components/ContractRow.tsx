import { AppText } from '@/components/display/AppText';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { BINDING_STATES } from '@/domain/rentals/contracts';
import { lateAmong, sumOfOpen } from '@/domain/rentals/ledger';
import { type Format, joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { StagedRental } from '../contractSections';
import { contractMenu, openRental } from '../rentalActions';
import { renterText, stageText } from '../rentalText';
import { StageTag } from './StageTag';

function balanceText({ t, money }: Format, { state, unpaid, total }: StagedRental) {
  const [late, left] = [sumOfOpen(lateAmong(unpaid)), sumOfOpen(unpaid)];
  if (!BINDING_STATES.includes(state)) return money(total);
  if (late > 0) return t('rental.amountLate', { amount: money(late) });
  return left > 0 ? t('rental.amountLeft', { amount: money(left) }) : t('rental.payment.paid');
}

export function ContractRow({ rental, inVehicleTab }: { rental: StagedRental; inVehicleTab: boolean }) {
  const format = useFormat();
  const { t } = format;
  const isLate = lateAmong(rental.unpaid).length > 0;
  return (
    <EntryRow
      title={renterText(format, rental)}
      detail={joinDetails(!inVehicleTab && joinDetails(rental.vehicleName, rental.plate), stageText(format, rental))}
      figure={
        <>
          {rental.clashes ? <StateTag mood="bad" label={t('rental.clash')} /> : <StageTag stage={rental.stage} />}
          <AppText size="caption" tone={isLate ? 'bad' : 'muted'}>
            {balanceText(format, rental)}
          </AppText>
        </>
      }
      onPress={() => openRental(rental.id)}
      onMenu={inVehicleTab ? () => contractMenu(rental, rental) : undefined}
    />
  );
}
