import { askYesNo } from '@/components/overlay/askYesNo';
import { previewWrite } from '@/db/commands/previewWrite';
import { seriesEffects } from '@/db/commands/series';
import type { Transaction } from '@/db/transaction';
import { currentProfile } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

const MOST_NAMED = 4;

/** Says which other expenses an edit would touch, if any. Answers whether to go on. */
export async function confirmSeriesEdit(
  seriesId: string,
  edit: (tx: Transaction) => Promise<unknown>,
  editedId?: string,
) {
  const { t, nearDay } = currentFormat();
  const effects = await previewWrite(await currentProfile().logbook, (tx) =>
    seriesEffects(tx, seriesId, () => edit(tx), editedId),
  );
  const lines = (['removed', 'changed', 'added'] as const).flatMap((effect) => {
    const days = effects[effect].map(nearDay);
    const dates = days.length > MOST_NAMED ? `${days[0]} – ${days.at(-1)}` : days.join(', ');
    return days.length > 0 ? t(`series.effect.${effect}`, { number: days.length, dates }) : [];
  });
  return (
    lines.length === 0 ||
    askYesNo({
      title: t('series.effect.title'),
      text: lines.join('\n'),
      yes: t('series.effect.apply'),
      destructive: effects.removed.length > 0,
    })
  );
}
