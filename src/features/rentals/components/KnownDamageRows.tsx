import { writeWithUndo } from '@/components/actions/tryAction';
import { PillChip } from '@/components/controls/PillChip';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { markRepaired } from '@/db/commands/conditionReports';
import { knownDamageOf } from '@/db/reads/rentals';
import type { VehicleRow } from '@/db/schema';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { damageText } from '../reportText';

export function KnownDamageRows({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t, day } = format;
  const known = useLog(knownDamageOf, vehicle.id);
  if (!known?.length) return null;
  return (
    <>
      <SectionDivider />
      <SectionHeading title={t('report.knownDamage')} />
      {known.map((damage) => (
        <EntryRow
          key={damage.zone}
          title={damageText(format, damage)}
          detail={joinDetails(t('report.knownSince', { date: day(damage.since) }), damage.note)}
          figure={
            !vehicle.archived && (
              <PillChip
                label={t('report.markRepaired')}
                onPress={() => writeWithUndo(t('report.repaired'), (tx) => markRepaired(tx, vehicle.id, damage.zone))}
              />
            )
          }
        />
      ))}
    </>
  );
}
