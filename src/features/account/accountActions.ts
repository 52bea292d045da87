import { RequestFailure } from '@/api/client';
import { SessionOver } from '@/api/signedIn';
import { askEitherOr, askYesNo } from '@/components/overlay/askYesNo';
import { showToastMessage } from '@/components/overlay/toast';
import type { Joining } from '@/db/commands/joinAccount';
import {
  type AccountAction,
  type AccountRequest,
  type AuthRequest,
  forgotAnswerSchema,
  type SignInAnswer,
  signInAnswerSchema,
} from '@/domain/account/credentials';
import { isOneOf } from '@/domain/records/vocabulary';
import { ExplainedError } from '@/i18n/failureText';
import type { PlatformAccount } from '@/lib/account/platformAccount';
import {
  countUnsent,
  deleteAccount,
  dropSession,
  enterAccount,
  sendAccountRequest,
  sendAuthRequest,
  signOut,
} from '@/store/account/accountSync';
import { loadAccount } from '@/store/account/savedAccount';
import { appStore } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';
import { clockReadingOf } from '@/sync/serverClock';

import { askToJoin } from './askToJoin';

const EXPLAINED = [
  'emailTaken',
  'wrongCredentials',
  'wrongCode',
  'wrongPassword',
  'tooManyAttempts',
  'identityRefused',
  'providerOff',
] as const;

function explain(error: unknown): never {
  const { t } = currentFormat();
  if (error instanceof SessionOver) throw new ExplainedError(t('account.sessionOver'));
  if (!(error instanceof RequestFailure)) throw error;
  const { code } = error.problem;
  const cause = isOneOf(EXPLAINED, code) ? code : error.status ? 'server' : 'noAnswer';
  throw new ExplainedError(t(`account.problem.${cause}`));
}

async function askToLeave(question: { title: string; yes: string; text: string }) {
  const { t } = currentFormat();
  const count = await countUnsent();
  const text = count > 0 ? `${t('account.wouldLose', { count })} ${question.text}` : question.text;
  return askYesNo({ ...question, text, destructive: true });
}

/** What becomes of the records on this device. Null if the user backs out. */
async function askAboutRecords(answer: SignInAnswer): Promise<{ joining?: Joining } | null> {
  const { t } = currentFormat();
  // Another tab may have signed in since this one loaded.
  await loadAccount();
  const { holder, profileKey } = appStore.getState().account;
  if (holder?.id === answer.user.id || !profileKey) return {};

  // Under the same address it is the same person, whose account the server has lost.
  const offer = {
    title: t('account.keep.title'),
    text: t('account.keep.text'),
    yes: t('account.keep.yes'),
    no: t('account.switch.yes'),
  };
  const keeps = !holder || (holder.email === answer.user.email && (await askEitherOr(offer)));
  if (keeps === null) return null;
  if (keeps) return askToJoin(answer, !!holder).then((joining) => joining && { joining }, explain);
  const text = t('account.switch.text', { name: holder?.email ?? t('account.unnamed') });
  return (await askToLeave({ title: t('account.switch.title'), yes: t('account.switch.yes'), text })) ? {} : null;
}

export async function signInBy<Action extends 'login' | 'register' | 'reset' | 'platform'>(
  action: Action,
  request: AuthRequest<Action>,
) {
  const { t } = currentFormat();
  const sentAt = Date.now();
  const answer = signInAnswerSchema.parse(await sendAuthRequest(action, request).catch(explain));
  const clock = answer.serverTime ? clockReadingOf(answer.serverTime, sentAt, Date.now()) : undefined;
  const agreed = await askAboutRecords(answer);
  if (agreed) return enterAccount(answer, agreed.joining, clock);
  dropSession(answer.refreshToken);
  throw new ExplainedError(t('account.switch.kept'));
}

export const changeLogin = <Action extends AccountAction>(action: Action, request: AccountRequest<Action>) =>
  sendAccountRequest(action, request).catch(explain);

/** Answers whether the user went through with it. */
export async function signInWithPlatform({ provider, prove }: PlatformAccount) {
  const proof = await prove();
  if (proof) await signInBy('platform', { provider, ...proof });
  return proof !== null;
}

export const askForResetCode = async (request: AuthRequest<'forgot'>) =>
  forgotAnswerSchema.parse(await sendAuthRequest('forgot', request).catch(explain));

export async function confirmSignOut() {
  const { t } = currentFormat();
  const question = {
    title: t('account.signOut.title'),
    text: t('account.signOut.text'),
    yes: t('account.signOut.label'),
  };
  if (await askToLeave(question)) await signOut();
}

export async function confirmDeletion() {
  const { t } = currentFormat();
  const question = { title: t('account.delete.title'), text: t('account.delete.text'), yes: t('common.delete') };
  if (!(await askYesNo({ ...question, destructive: true }))) return;
  await deleteAccount().catch(explain);
  showToastMessage(t('account.delete.done'));
}
