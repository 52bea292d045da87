import type { IconName } from '@/components/display/AppIcon';
import type { Tone } from '@/components/display/AppText';
import type { Format } from '@/i18n/format';
import type { SyncStatus } from '@/sync/status';

export type Summary = { text: string; icon: IconName; tone: Tone };

export function syncSummary({ t, percent }: Format, status: SyncStatus, now: number): Summary {
  const { progress, failed, unsent, trouble, running, syncedAt } = status;
  const busy = { icon: 'sync-outline', tone: 'accent' } as const;
  if (progress !== null) return { ...busy, text: t('sync.progress', { share: percent(progress) }) };
  if (failed > 0) return { text: t('sync.failed', { count: failed }), icon: 'alert-circle-outline', tone: 'bad' };
  if (trouble) {
    const text = [t(`sync.${trouble}`), ...(unsent > 0 ? [t('sync.waiting', { count: unsent })] : [])].join(' · ');
    return { text, icon: 'cloud-offline-outline', tone: 'due' };
  }
  if (status.needNewerServer > 0) return { text: t('sync.serverTooOld'), icon: 'server-outline', tone: 'due' };
  if (status.needsNewerApp) return { text: t('sync.appTooOld'), icon: 'arrow-up-circle-outline', tone: 'due' };
  if (running || unsent > 0 || syncedAt === null) return { ...busy, text: t('sync.running') };
  const minutes = Math.floor((now - syncedAt) / 60_000);
  const text = minutes < 2 ? t('sync.justNow') : t('sync.minutesAgo', { minutes });
  return { text, icon: 'cloud-done-outline', tone: 'good' };
}
