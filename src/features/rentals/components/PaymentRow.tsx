import { View } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { PillChip } from '@/components/controls/PillChip';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { setPaid } from '@/db/commands/rentals';
import { BINDING_STATES, type Instalment, paymentStateOf, type RentalState } from '@/domain/rentals/contracts';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

const MOODS = { paid: 'good', due: 'muted', late: 'bad' } as const;

type Props = { instalment: Instalment; contractState: RentalState; detail?: string; onPress?: () => void };

export function PaymentRow({ instalment, contractState, detail, onPress }: Props) {
  const { t, money, day, today } = useFormat();
  const state = paymentStateOf(instalment, contractState, today);
  const isPaid = state === 'paid';
  const counts = isPaid || BINDING_STATES.includes(contractState);
  return (
    <View className="flex-row flex-wrap items-center justify-end pr-4">
      <View className="max-w-full grow basis-52">
        <EntryRow
          title={money(instalment.amount)}
          detail={joinDetails(day(instalment.dueDate), detail)}
          figure={counts && <StateTag mood={MOODS[state]} label={t(`rental.payment.${state}`)} />}
          onPress={onPress}
        />
      </View>
      {counts && (
        <PillChip
          highlighted={!isPaid}
          label={t(isPaid ? 'rental.markUnpaid' : 'rental.markPaid')}
          onPress={() => tryWrite((tx) => setPaid(tx, instalment.id, !isPaid))}
        />
      )}
    </View>
  );
}
