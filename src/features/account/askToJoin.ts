import { sendRequest } from '@/api/client';
import { http } from '@/api/http';
import { withToken } from '@/api/signedIn';
import { askChoice } from '@/components/overlay/askChoice';
import { askEitherOr } from '@/components/overlay/askYesNo';
import { type Joining, unsentSamples } from '@/db/commands/joinAccount';
import { settledCurrency } from '@/db/commands/restoreArchive';
import { storedCurrency } from '@/db/reads/account';
import type { TokenPair } from '@/domain/account/credentials';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';
import { accountCurrency } from '@/sync/accountCurrency';

async function samplesToLeaveOut() {
  const { t } = currentFormat();
  const samples = await readLog(unsentSamples);
  const question = {
    title: t('account.sample.title'),
    text: t('account.sample.text'),
    yes: t('account.sample.keep'),
    no: t('common.delete'),
  };
  const keeps = samples.some(({ isUsed }) => isUsed) && (await askEitherOr(question));
  return keeps === null ? null : { keeps, sampleIds: keeps ? [] : samples.map(({ id }) => id) };
}

async function askForCurrency(codes: { ours: string; theirs: string }) {
  const { t } = currentFormat();
  const options = (['theirs', 'ours'] as const).map((value) => ({
    value,
    label: t('account.currency.use', { code: codes[value] }),
    detail: t(`account.currency.${value}`, codes),
  }));
  return (await askChoice(t('account.currency.title'), [...options, { value: null, label: t('common.cancel') }]))
    ?.value;
}

/** Asks what must be settled before this device's log moves into an account. Null if the user backs out. */
export async function askToJoin({ accessToken }: TokenPair, startsOver: boolean): Promise<Joining | null> {
  const samples = await samplesToLeaveOut();
  if (!samples) return null;
  const joining = { sampleIds: samples.sampleIds, replacesCurrency: null, startsOver };

  const ours = await readLog(samples.keeps ? storedCurrency : settledCurrency);
  const theirs = ours && (await accountCurrency((request) => sendRequest(http, withToken(request, accessToken))));
  if (!theirs || theirs.code === ours) return joining;
  const choice = await askForCurrency({ ours, theirs: theirs.code });
  return choice ? { ...joining, replacesCurrency: choice === 'ours' ? theirs.updatedAt : null } : null;
}
