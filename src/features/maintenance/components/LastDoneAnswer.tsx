import { AppText } from '@/components/display/AppText';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { TintBox } from '@/components/display/TintBox';
import { lastWorkFound } from '@/db/reads/jobs';
import type { VehicleRow } from '@/db/schema';
import { pieceTitle } from '@/i18n/workText';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { workTypeChoices } from '../pieceActions';

/** Answers a search with when that work was last done, and how far the vehicle has gone since. */
export function LastDoneAnswer({ vehicle, search }: { vehicle: VehicleRow; search: string }) {
  const format = useFormat();
  const { t, day, distance } = format;
  const labels = Object.fromEntries(workTypeChoices(format).map(({ value, label }) => [value, label]));
  const found = useLog(lastWorkFound, { vehicleId: vehicle.id, search, labels });
  if (!found) return null;

  const { date, odometer, marked } = found.job;
  return (
    <TintBox className="mx-4 mt-3">
      <AppText weight="strong" className="w-full">
        {pieceTitle(format, found.piece)}
      </AppText>
      <LabelledFigure label={t('reminder.basis.lastDone')} value={day(date)} />
      {odometer !== null && !marked && (
        <LabelledFigure
          label={t('job.drivenSince')}
          value={distance(vehicle.currentOdometer - odometer, vehicle.distanceUnit)}
        />
      )}
    </TintBox>
  );
}
