import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { ActionButton, GlyphButton } from '@/components/buttons';
import { leaveScreen } from '@/components/goBack';
import { NoticeBox } from '@/components/messages';
import { askYesNo } from '@/components/overlay/ask';
import { MissingPage, Page, PageFooter, ScrollArea } from '@/components/Page';
import { EntryRow } from '@/components/rows';
import { Band, SectionHeading } from '@/components/sections';
import { Txt } from '@/components/Txt';
import { moveContract } from '@/db/commands/rentals';
import { rentalById } from '@/db/reads/rentals';
import { Refusal } from '@/domain/refusal';
import { isOpenContract, type RentalState } from '@/domain/rentals';
import { askToNotify } from '@/features/alerts';
import { ExplainedError } from '@/i18n/failureText';
import { attempt } from '@/providers/attempt';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

import { ContractTag } from '../components/ContractList';
import { PaymentRow } from '../components/PaymentRow';
import { ReportRows } from '../components/ReportRows';
import { openPdf } from '../documents/openPdf';
import { contractMenu } from '../rentalActions';
import { closingFacts, contractTerms, overlapText, renterFacts } from '../rentalText';

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="mx-4 flex-row flex-wrap items-center justify-between gap-x-4 border-t border-line py-2.5"
    >
      <Txt size="small" tone="muted" className="shrink">
        {label}
      </Txt>
      <Txt className="shrink">{value}</Txt>
    </View>
  );
}

export function RentalScreen() {
  const format = useFormat();
  const { t } = format;
  const { id } = useLocalSearchParams<{ id: string }>();
  const rental = useLog(rentalById, id);
  if (!rental) return <MissingPage record={rental} />;
  const { contract, vehicle, clash, lessor } = rental;
  const facts = [
    ...renterFacts(format, rental).slice(1),
    ...contractTerms(format, rental),
    ...closingFacts(format, rental),
  ].filter(([, value]) => value);

  const nameTheOther = (error: unknown) => {
    throw error instanceof Refusal && error.reason.code === 'overlap'
      ? new ExplainedError(overlapText(format, error.reason.other))
      : error;
  };
  const move = (state: RentalState) =>
    attempt(() =>
      writeLog((tx) => moveContract(tx, id, state)).then(() => state === 'active' && askToNotify(), nameTheOther),
    );
  const cancel = async () => {
    if (
      await askYesNo({
        title: t('rental.cancelTitle'),
        text: t('rental.cancelText'),
        yes: t('rental.cancel'),
        no: t('rental.keep'),
        destructive: true,
      })
    )
      await move('cancelled');
  };

  return (
    <Page
      title={t('rental.contract')}
      actions={
        <GlyphButton
          icon="ellipsis-vertical"
          size={20}
          label={t('common.optionsFor', { name: contract.renterName })}
          onPress={() => contractMenu(contract, leaveScreen)}
        />
      }
    >
      <ScrollArea>
        {clash && <NoticeBox mood="bad" text={overlapText(format, clash)} />}
        {!lessor.name && (
          <NoticeBox
            mood="accent"
            text={t('rental.lessor.missing')}
            actions={[{ label: t('common.add'), onPress: () => router.navigate('/rentals/lessor') }]}
          />
        )}
        <EntryRow
          icon="person-outline"
          title={contract.renterName}
          detail={vehicle.name}
          figure={<ContractTag state={contract.state} />}
        />
        {facts.map(([label, value]) => (
          <FactRow key={label} label={label} value={value} />
        ))}
        <ActionButton
          look="tint"
          icon="document-text-outline"
          className="mx-4 mb-4 mt-1"
          label={t('rental.generate')}
          onPress={() => openPdf(id)}
        />
        <Band />
        <SectionHeading title={t('report.reports')} />
        <ReportRows rental={rental} />
        <Band />
        <SectionHeading title={t('rental.payments')} />
        {rental.instalments.map((instalment) => (
          <PaymentRow key={instalment.id} instalment={instalment} contractState={contract.state} />
        ))}
        {isOpenContract(contract) && (
          <ActionButton look="danger" className="m-4" label={t('rental.cancel')} onPress={cancel} />
        )}
      </ScrollArea>
      {isOpenContract(contract) && (
        <PageFooter>
          {contract.state === 'draft' ? (
            <ActionButton label={t('rental.confirm')} onPress={() => move('active')} />
          ) : (
            <ActionButton label={t('rental.complete')} onPress={() => move('completed')} />
          )}
        </PageFooter>
      )}
    </Page>
  );
}
