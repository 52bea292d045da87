import { RequestFailure } from '@/api/client';
import { SessionOver } from '@/api/signedIn';
import { askYesNo } from '@/components/overlay/askYesNo';
import { showToastMessage } from '@/components/overlay/toast';
import { type AuthRequest, forgotAnswerSchema, signInAnswerSchema } from '@/domain/account/credentials';
import { isOneOf } from '@/domain/records/vocabulary';
import { ExplainedError } from '@/i18n/failureText';
import type { PlatformAccount } from '@/lib/account/platformAccount';
import {
  countUnsent,
  deleteAccount,
  dropSession,
  enterAccount,
  sendAuthRequest,
  signOut,
} from '@/store/account/accountSync';
import { loadAccount } from '@/store/account/savedAccount';
import { appStore } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';

const EXPLAINED = [
  'emailTaken',
  'wrongCredentials',
  'wrongCode',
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

export async function signInBy<Action extends 'login' | 'register' | 'reset' | 'platform'>(
  action: Action,
  request: AuthRequest<Action>,
) {
  const { t } = currentFormat();
  const signInAnswer = signInAnswerSchema.parse(await sendAuthRequest(action, request).catch(explain));
  // Another tab may have signed in since this one loaded.
  await loadAccount();
  const { holder } = appStore.getState().account;
  if (holder && holder.id !== signInAnswer.user.id) {
    const text = t('account.switch.text', { name: holder.email ?? t('account.unnamed') });
    if (!(await askToLeave({ title: t('account.switch.title'), yes: t('account.switch.yes'), text }))) {
      dropSession(signInAnswer.refreshToken);
      throw new ExplainedError(t('account.switch.kept'));
    }
  }
  await enterAccount(signInAnswer);
}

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
