import { useLocalSearchParams } from 'expo-router';

import { ensurePremium } from '@/components/actions/premiumOffer';
import { showDone } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { IconButton } from '@/components/controls/IconButton';
import { PillChip } from '@/components/controls/PillChip';
import { NoticeBox } from '@/components/display/NoticeBox';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { isExtendable, signContract } from '@/db/commands/rentals';
import { rentalById } from '@/db/reads/rentals';
import { dayOf } from '@/domain/measures/calendar';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import { isOpenContract, isSettled } from '@/domain/rentals/contracts';
import { reportOfPhase } from '@/domain/rentals/reports';
import { signedContract } from '@/domain/rentals/signatures';
import { stageOf } from '@/domain/rentals/stage';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { ContractMoney } from '../components/ContractMoney';
import { FactRows } from '../components/FactRows';
import { LessorNotice } from '../components/LessorNotice';
import { NextStepFooter } from '../components/NextStepFooter';
import { ReportRows } from '../components/ReportRows';
import { askForSignature } from '../components/SigningSheet';
import { StageTag } from '../components/StageTag';
import { openClosingPdf, openPdf } from '../documents/openPdf';
import { askToCancel, contractMenu, openContractPage, tryConfirming } from '../rentalActions';
import {
  closingFacts,
  contractTerms,
  datesText,
  extensionFacts,
  overlapText,
  renterFacts,
  renterText,
} from '../rentalText';
import { useWallTime } from '../useWallTime';

export function RentalScreen() {
  const format = useFormat();
  const { t } = format;
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useWallTime();
  const rental = useLog(rentalById, id);
  if (!rental) return <MissingPage record={rental} />;
  const { contract, vehicle, reports, clash } = rental;
  const [checkedOutOn = null, returnedOn = null] = REPORT_PHASES.map((phase) => reportOfPhase(reports, phase)?.date);
  const stage = stageOf({ ...contract, checkedOutOn, returnedOn }, now);
  const [renter, signed] = [renterText(format, contract), signedContract(contract)];

  const sign = async () => {
    const drawing = (await ensurePremium('rentals')) && (await askForSignature());
    const undo = drawing && (await tryConfirming((tx) => signContract(tx, id, drawing)));
    if (undo) showDone(t('report.signed'), undo);
  };

  // A draft is read for its terms, and a confirmed contract for its money and reports.
  const terms = (
    <FactRows
      rows={[
        ...renterFacts(format, rental).slice(1),
        ...contractTerms(format, rental),
        [t('report.signed'), signed ? format.day(dayOf(signed.signature.at)) : ''],
        ...extensionFacts(format, rental),
        ...closingFacts(format, rental, reports),
      ]}
    />
  );

  return (
    <Page
      title={t('rental.contract')}
      actions={
        <IconButton
          icon="ellipsis-vertical"
          size={20}
          label={t('common.optionsFor', { name: renter })}
          onPress={() => contractMenu(contract, { archived: vehicle.archived, onDeleted: leaveScreen })}
        />
      }
    >
      <ScrollArea>
        {clash && <NoticeBox mood="bad" text={overlapText(format, clash)} />}
        <LessorNotice rental={rental} />
        <EntryRow
          icon="person-outline"
          title={renter}
          detail={`${joinDetails(vehicle.name, vehicle.plate)}\n${datesText(format, contract)}`}
          figure={<StageTag stage={stage} />}
        />
        <ChipWrap className="px-4 pb-2">
          {isSettled(contract) && (
            <PillChip
              highlighted
              icon="receipt-outline"
              label={t('rental.settle.pdf')}
              onPress={() => openClosingPdf(id)}
            />
          )}
          <PillChip
            highlighted={!isSettled(contract)}
            icon="document-text-outline"
            label={t('rental.generate')}
            onPress={() => openPdf(id)}
          />
          {isOpenContract(contract) && !signed && (
            <PillChip icon="pencil-outline" label={t('rental.sign')} onPress={sign} />
          )}
          {isExtendable(rental) && (
            <PillChip
              icon="calendar-outline"
              label={t('rental.extend.action')}
              onPress={() => openContractPage('extend', id)}
            />
          )}
          {contract.state === 'completed' && (
            <PillChip
              icon="calculator-outline"
              label={t('rental.settle.name')}
              onPress={() => openContractPage('settle', id)}
            />
          )}
        </ChipWrap>
        {contract.state === 'draft' && terms}
        <SectionDivider />
        <ContractMoney rental={rental} />
        {(contract.state !== 'cancelled' || reports.length > 0) && (
          <>
            <SectionDivider />
            <SectionHeading title={t('report.reports')} />
            <ReportRows rental={rental} />
          </>
        )}
        {contract.state !== 'draft' && (
          <>
            <SectionDivider />
            <SectionHeading title={t('rental.conditions')} />
            {terms}
          </>
        )}
        {isOpenContract(contract) && (
          <ActionButton look="danger" className="m-4" label={t('rental.cancel')} onPress={() => askToCancel(id)} />
        )}
      </ScrollArea>
      <NextStepFooter contractId={id} stage={stage} />
    </Page>
  );
}
