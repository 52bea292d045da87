import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { tryWrite, writeWithUndo } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { TintBox } from '@/components/display/TintBox';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { askYesNo } from '@/components/overlay/askYesNo';
import { setKeepsDeposit, settleContract } from '@/db/commands/rentalSettlement';
import { type Rental, rentalById } from '@/db/reads/rentals';
import { awaitsAmount, chargeLines } from '@/domain/rentals/charges';
import { isSettled } from '@/domain/rentals/contracts';
import { settlementOf } from '@/domain/rentals/ledger';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { AmountRow } from '../components/AmountRow';
import { ChargeRow } from '../components/ChargeRow';
import { openClosingPdf } from '../documents/openPdf';
import { chargeText, settlementFacts } from '../moneyText';
import { openContractPage } from '../rentalActions';
import { renterText } from '../rentalText';

function Settlement({ rental }: { rental: Rental }) {
  const format = useFormat();
  const { t, money } = format;
  const { contract, vehicle } = rental;
  const { id } = contract;
  const lines = chargeLines(rental);
  const { total, paid } = settlementOf(rental, lines);
  const { sums, outcome } = settlementFacts(format, rental);
  const complete = async () => {
    const unpriced = lines.filter((line) => line.type === 'damage' && awaitsAmount(contract, line));
    const question = {
      title: t('rental.settle.unpricedTitle'),
      text: [t('rental.settle.unpricedText'), ...unpriced.map((line) => chargeText(format, rental, line).title)].join(
        '\n',
      ),
      yes: t('rental.complete'),
    };
    if (unpriced.length > 0 && !(await askYesNo(question))) return;
    if (await writeWithUndo(t('rental.state.completed'), (tx) => settleContract(tx, id))) leaveScreen();
  };

  return (
    <Page title={t('rental.settle.title')}>
      <ScrollArea>
        <Footnote className="pt-4">{joinDetails(renterText(format, contract), vehicle.name, vehicle.plate)}</Footnote>
        <AmountRow label={t('rental.conditions')} value={money(contract.price)} />
        {lines.map((line) => (
          <ChargeRow key={line.id} rental={rental} line={line} />
        ))}
        <ActionButton
          look="plain"
          icon="add"
          className="mb-1 self-start"
          label={t('rental.charge.add')}
          onPress={() => openContractPage('charge', id)}
        />
        <SectionDivider />
        <View className="pt-1">
          {sums.map(([label, value]) => (
            <AmountRow key={label} label={label} value={value} />
          ))}
        </View>
        <TintBox className="mx-4 my-2">
          {outcome.map(([label, value]) => (
            <View key={label} accessible className="max-w-full">
              <AppText size="caption" tone="muted">
                {label}
              </AppText>
              <AppText size="hero" weight="heavy">
                {value}
              </AppText>
            </View>
          ))}
        </TintBox>
        {contract.deposit > 0 && total > paid && (
          <ToggleRow
            label={t('rental.settle.useDeposit')}
            value={contract.keepsDeposit}
            onChange={(keeps) => tryWrite((tx) => setKeepsDeposit(tx, id, keeps))}
          />
        )}
      </ScrollArea>
      <PageFooter>
        {isSettled(contract) ? (
          <ActionButton label={t('rental.settle.pdf')} onPress={() => openClosingPdf(id)} />
        ) : (
          <ActionButton label={t('rental.complete')} onPress={complete} />
        )}
      </PageFooter>
    </Page>
  );
}

/** It stays readable after a lapse. The write path decides about any change. */
export function SettleUpScreen() {
  const { contractId = '' } = useLocalSearchParams<{ contractId?: string }>();
  const rental = useLog(rentalById, contractId);
  return rental ? <Settlement rental={rental} /> : <MissingPage record={rental} />;
}
