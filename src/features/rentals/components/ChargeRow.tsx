import type { IconName } from '@/components/display/AppIcon';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import type { Rental } from '@/db/reads/rentals';
import { awaitsAmount, type ChargeLine } from '@/domain/rentals/charges';
import { useFormat } from '@/store/selectors';

import { chargeText } from '../moneyText';
import { openContractPage } from '../rentalActions';

const ICONS: Record<ChargeLine['type'], IconName> = {
  distance: 'speedometer-outline',
  fuel: 'flame-outline',
  late: 'time-outline',
  damage: 'warning-outline',
  priceChange: 'pricetag-outline',
  other: 'pricetag-outline',
};

export function ChargeRow({ rental, line }: { rental: Rental; line: ChargeLine }) {
  const format = useFormat();

  return (
    <EntryRow
      icon={ICONS[line.type]}
      {...chargeText(format, rental, line)}
      figure={
        awaitsAmount(rental.contract, line) ? (
          <StateTag mood="due" label={format.t('rental.charge.setAmount')} />
        ) : (
          format.money(line.amount)
        )
      }
      onPress={() => openContractPage('charge', line.contractId, { id: line.id })}
    />
  );
}
