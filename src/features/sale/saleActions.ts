import { router } from 'expo-router';

import { tryAction, writeWithUndo } from '@/components/actions/tryAction';
import type { MenuAction } from '@/components/overlay/askChoice';
import { askYesNo } from '@/components/overlay/askYesNo';
import { previewWrite } from '@/db/commands/previewWrite';
import { saleEffects, takeBackSale } from '@/db/commands/sale';
import type { VehicleRow } from '@/db/schema';
import type { Transaction } from '@/db/transaction';
import { saleOf } from '@/domain/vehicles/sale';
import { currentProfile } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

const MOST_NAMED = 4;

const listed = (names: string[]) => ({
  number: names.length,
  dates: names.length > MOST_NAMED ? `${names[0]} – ${names.at(-1)}` : names.join('; '),
});

/**
 * Says which fill-ups and jobs come after a changed sale, and which recurring expenses it removes or adds. With none, it
 * asks only if `question` is given.
 */
export async function confirmSaleChange(
  vehicleId: string,
  change: (tx: Transaction) => Promise<unknown>,
  question?: { title: string; text: string; yes: string },
) {
  const { t, money, nearDay } = currentFormat();
  const effects = await previewWrite(await currentProfile().logbook, (tx) =>
    saleEffects(tx, vehicleId, () => change(tx)),
  );
  const later = (['fills', 'jobs'] as const).flatMap((kind) => {
    const days = effects.later[kind].map((date) => nearDay(date));
    return days.length > 0 ? t(`sale.later.${kind}`, listed(days)) : [];
  });
  const recurring = (['removed', 'added'] as const).flatMap((effect) => {
    const names = effects[effect].map(
      ({ category, amount, date }) => `${t(`category.${category}`)} ${money(amount)}, ${nearDay(date)}`,
    );
    return names.length > 0 ? t(`series.effect.${effect}`, listed(names)) : [];
  });
  if (question) return askYesNo({ ...question, text: [question.text, ...later, ...recurring].join('\n') });
  // Each list has its heading, so that "Removed" isn't read as being about the fill-ups. The first is the title.
  const [title, ...lines] = [
    ...(later.length > 0 ? [t('sale.later.title'), ...later, t('sale.later.kept')] : []),
    ...(recurring.length > 0 ? [t('series.effect.title'), ...recurring] : []),
  ];
  return !title || askYesNo({ title, text: lines.join('\n'), yes: t('series.effect.apply') });
}

const askToTakeBack = ({ id, name }: VehicleRow) =>
  tryAction(async () => {
    const { t } = currentFormat();
    const takeBack = (tx: Transaction) => takeBackSale(tx, id);
    const question = {
      title: t('sale.takeBackTitle', { name }),
      text: t('sale.takeBackText'),
      yes: t('sale.takeBack'),
    };
    if (await confirmSaleChange(id, takeBack, question)) await writeWithUndo(t('sale.takenBack'), takeBack);
  });

/** For a vehicle's menu: selling it, or once it is sold, correcting that and taking it back. */
export function saleActions(vehicle: VehicleRow): MenuAction[] {
  const { t } = currentFormat();
  const openForm = () => router.navigate({ pathname: '/vehicle/sale', params: { id: vehicle.id } });
  if (!saleOf(vehicle)) return [{ icon: 'cash-outline', label: t('sale.sell'), run: openForm }];
  return [
    { icon: 'create-outline', label: t('sale.correct'), run: openForm },
    { icon: 'arrow-undo-outline', label: t('sale.takeBack'), run: () => askToTakeBack(vehicle) },
  ];
}
