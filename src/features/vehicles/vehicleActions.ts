import { router } from 'expo-router';

import { tryAction, tryWrite } from '@/components/actions/tryAction';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { showMenu } from '@/components/overlay/askChoice';
import { askYesNo } from '@/components/overlay/askYesNo';
import { showToastMessage } from '@/components/overlay/toast';
import { resumeSeries } from '@/db/commands/series';
import { deleteVehicle, setArchived } from '@/db/commands/vehicles';
import { interruptedSeries } from '@/db/reads/series';
import { recordCounts } from '@/db/reads/vehicles';
import type { VehicleRow } from '@/db/schema';
import { saleOf } from '@/domain/vehicles/sale';
import { addEntry } from '@/features/entries';
import { openOwnership } from '@/features/ownership';
import { saleActions } from '@/features/sale';
import { joinDetails } from '@/i18n/format';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { sweepFiles } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

export const editVehicle = (id: string) => router.navigate({ pathname: '/vehicle/form', params: { id } });

export const unarchive = (id: string) =>
  tryAction(async () => {
    const { t, money } = currentFormat();
    const ended = await readLog((db) => interruptedSeries(db, id));
    await writeLog((tx) => setArchived(tx, id, false));
    const names = ended.map(({ note, category, repeat, prices }) =>
      joinDetails(note || t(`category.${category}`), t(`repeat.${repeat}`), money(prices.at(-1)?.amount ?? 0)),
    );
    const question = {
      title: t('series.resume.title'),
      text: [t('series.resume.text'), ...names].join('\n'),
      yes: t('series.resume.yes'),
      no: t('common.notNow'),
    };
    if (ended.length > 0 && (await askYesNo(question)))
      await writeLog((tx) =>
        resumeSeries(
          tx,
          ended.map((each) => each.id),
          { withGap: true },
        ),
      );
  });

async function archive({ id, name }: VehicleRow) {
  const { t } = currentFormat();
  if (
    await askYesNo({
      title: t('vehicle.archiveTitle', { name }),
      text: t('vehicle.archiveText'),
      yes: t('vehicle.archive'),
    })
  ) {
    await tryWrite((tx) => setArchived(tx, id, true));
  }
}

async function askToDelete({ id, name }: VehicleRow) {
  const { t, number } = currentFormat();
  const counts = await readLog((db) => recordCounts(db, id));
  const lost = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => `${t(`vehicle.lost.${kind}`)}: ${number(counts[kind])}`);
  const text = [t(lost.length > 0 ? 'vehicle.deleteText' : 'vehicle.deleteEmptyText'), ...lost].join('\n');
  if (
    !(await askYesNo({ title: t('vehicle.deleteTitle', { name }), text, yes: t('common.delete'), destructive: true }))
  )
    return;
  await writeLog((tx) => deleteVehicle(tx, id));
  leaveScreen();
  showToastMessage(t('common.deleted'));
  await sweepFiles();
}

export function vehicleMenu(vehicle: VehicleRow) {
  const { t } = currentFormat();
  const { id, archived } = vehicle;
  return showMenu(vehicle.name, [
    !archived && {
      icon: 'speedometer-outline',
      label: t('odometer.update'),
      run: () => addEntry('reading', { vehicleId: id }),
    },
    { icon: 'pie-chart-outline', label: t('ownership.title'), run: () => openOwnership(id) },
    ...saleActions(vehicle),
    !saleOf(vehicle) && {
      icon: 'archive-outline',
      label: t(archived ? 'vehicle.unarchive' : 'vehicle.archive'),
      run: () => (archived ? unarchive(id) : archive(vehicle)),
    },
    {
      icon: 'trash-outline',
      label: t('vehicle.delete'),
      destructive: true,
      run: () => tryAction(() => askToDelete(vehicle)),
    },
  ]);
}
