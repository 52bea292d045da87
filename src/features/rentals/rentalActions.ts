import { router } from 'expo-router';

import { deleteWithUndo, showDone, tryAction } from '@/components/actions/tryAction';
import { askChoice, showMenu } from '@/components/overlay/askChoice';
import { askYesNo } from '@/components/overlay/askYesNo';
import { eraseRenter } from '@/db/commands/eraseRenter';
import { cancelContract, deleteContract } from '@/db/commands/rentals';
import { contractsOfRenter, existingRental } from '@/db/reads/rentals';
import { allVehicles } from '@/db/reads/vehicles';
import type { Transaction } from '@/db/transaction';
import { Refusal } from '@/domain/records/refusal';
import { isErased, isOpenContract, type RentalContract } from '@/domain/rentals/contracts';
import { amountsDue, lateAmong, receiptsOf, sumOfAmounts } from '@/domain/rentals/ledger';
import type { ReportPhase } from '@/domain/rentals/reports';
import { askToNotify } from '@/features/alerts';
import { ExplainedError } from '@/i18n/failureText';
import { joinDetails } from '@/i18n/format';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { chaseText } from './moneyText';
import { removePersonalFiles } from './personalFiles';
import { overlapText, renterText } from './rentalText';
import { shareText } from './shareText';

export const openRental = (id: string) => router.navigate({ pathname: '/rentals/[id]', params: { id } });

type ContractPage = 'settle' | 'extend' | 'payment' | 'charge' | 'report' | 'correction';

export const openContractPage = (
  page: ContractPage,
  contractId: string,
  params?: { id?: string; phase?: ReportPhase },
) => router.navigate({ pathname: `/rentals/${page}`, params: { contractId, ...params } });

/** For a write that confirms a contract. A refusal names the contract that is in the way. */
export const tryConfirming = <T>(work: (tx: Transaction) => Promise<T>) =>
  tryAction(async () => {
    const result = await writeLog(work).catch((error: unknown) => {
      throw error instanceof Refusal && error.reason.code === 'overlap'
        ? new ExplainedError(overlapText(currentFormat(), error.reason.other))
        : error;
    });
    await askToNotify();
    return result;
  });

const readRental = (id: string) => readLog((db) => existingRental(db, id));

export const askToCancel = (id: string) =>
  tryAction(async () => {
    const { t, money } = currentFormat();
    const paid = sumOfAmounts(receiptsOf(await readRental(id)));
    const question = {
      title: t('rental.cancelTitle'),
      text: [t('rental.cancelText'), ...(paid > 0 ? [t('rental.cancelPaid', { amount: money(paid) })] : [])].join('\n'),
      yes: t('rental.cancel'),
      no: t('rental.keep'),
    };
    if (await askYesNo({ ...question, destructive: true })) await writeLog((tx) => cancelContract(tx, id));
  });

export const chasePayment = (contractId: string) =>
  tryAction(async () => {
    const [format, rental] = [currentFormat(), await readRental(contractId)];
    await shareText(chaseText(format, rental, lateAmong(amountsDue(rental, format.today))));
  });

/** Says first which reports and income would go with it. */
async function askToDelete(id: string) {
  const { t, money, day } = currentFormat();
  const rental = await readRental(id);
  const income = sumOfAmounts(receiptsOf(rental));
  const parts = [
    ...rental.reports.map(({ phase, date }) => joinDetails(t(`report.phase.${phase}`), day(date))),
    ...(income === 0 ? [] : [joinDetails(t('rental.income'), money(income))]),
  ];
  const question = {
    title: t('rental.deleteTitle'),
    text: [t('rental.deleteText'), ...parts].join('\n'),
    yes: t('common.delete'),
    destructive: true,
  };
  return (parts.length === 0 || (await askYesNo(question))) && deleteWithUndo((tx) => deleteContract(tx, id));
}

async function askToErase(contract: RentalContract) {
  const { t } = currentFormat();
  const finished = (await readLog((db) => contractsOfRenter(db, contract))).filter((each) => !isOpenContract(each));
  const thisOne = { value: [contract.id], label: t('rental.erase.one') };
  const all = { value: finished.map(({ id }) => id), label: t('rental.erase.all', { number: finished.length }) };
  const chosen = finished.length > 1 ? await askChoice(t('rental.erase.action'), [thisOne, all]) : thisOne;
  const question = {
    title: t('rental.erase.title', { name: contract.renterName }),
    text: t('rental.erase.text'),
    yes: t('rental.erase.yes'),
    destructive: true,
  };
  if (!chosen || !(await askYesNo(question))) return;
  await writeLog((tx) => eraseRenter(tx, chosen.value));
  await removePersonalFiles();
  showDone(t('rental.erase.done'));
}

export function contractMenu(
  contract: RentalContract,
  { archived, onDeleted }: { archived: boolean; onDeleted?: () => void },
) {
  const format = currentFormat();
  const { t } = format;
  const { id } = contract;
  return showMenu(renterText(format, contract), [
    isOpenContract(contract) &&
      !archived && {
        icon: 'create-outline',
        label: t('common.edit'),
        run: () => router.navigate({ pathname: '/rentals/form', params: { id } }),
      },
    !isOpenContract(contract) &&
      !isErased(contract) && {
        icon: 'eye-off-outline',
        label: t('rental.erase.action'),
        run: () => tryAction(() => askToErase(contract)),
      },
    contract.state !== 'active' && {
      icon: 'trash-outline',
      label: t('common.delete'),
      destructive: true,
      run: async () => (await tryAction(() => askToDelete(id))) && onDeleted?.(),
    },
  ]);
}

/** Without a vehicle it asks which, if there are several. */
export async function openRentalRates(chosenId?: string) {
  const options = (await readLog(allVehicles)).flatMap(({ id, name, plate, archived }) =>
    archived || (chosenId && id !== chosenId) ? [] : { value: id, label: name, detail: plate },
  );
  const picked = options.length > 1 ? await askChoice(currentFormat().t('rental.rates.title'), options) : options[0];
  if (picked !== null) router.navigate({ pathname: '/rentals/rates', params: { vehicleId: picked?.value } });
}
