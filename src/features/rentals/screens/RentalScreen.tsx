import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { NoticeBox } from '@/components/display/NoticeBox';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { askYesNo } from '@/components/overlay/askYesNo';
import { moveContract } from '@/db/commands/rentals';
import { rentalById } from '@/db/reads/rentals';
import { Refusal } from '@/domain/records/refusal';
import { isOpenContract, type RentalState } from '@/domain/rentals/contracts';
import { askToNotify } from '@/features/alerts';
import { ExplainedError } from '@/i18n/failureText';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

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
      <AppText size="small" tone="muted" className="shrink">
        {label}
      </AppText>
      <AppText className="shrink">{value}</AppText>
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
    tryAction(() =>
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
        <IconButton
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
        <SectionDivider />
        <SectionHeading title={t('report.reports')} />
        <ReportRows rental={rental} />
        <SectionDivider />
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
