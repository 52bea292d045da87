import { jobPage } from '@/db/reads/jobs';
import { tireSetsOf } from '@/db/reads/tires';
import type { RowOf, VehicleRow } from '@/db/schema';
import { piecesOf } from '@/domain/maintenance/workPieces';
import type { WorkType } from '@/domain/records/vocabulary';
import { SavedRow, TOPIC_ICONS } from '@/features/entries';
import { RecordList, type RecordListProps, withSubtotals } from '@/features/entries/deferred';
import { joinDetails } from '@/i18n/format';
import { swapText, visitTitle } from '@/i18n/workText';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { workTypeChoices } from '../pieceActions';
import { LastDoneAnswer } from './LastDoneAnswer';
import { ServiceBookLinks } from './ServiceBookLinks';

type JobItem = Awaited<ReturnType<typeof jobPage>>[number];

const readJobs = withSubtotals<JobItem, WorkType>(jobPage, 'job');

function JobRow({ job, vehicle, sets }: { job: JobItem; vehicle: VehicleRow; sets: RowOf<'tireSet'>[] }) {
  const format = useFormat();
  const { dayInYear, distance, money, foreignMoney } = format;

  return (
    <SavedRow
      entry={{ kind: 'job', id: job.id }}
      readOnly={vehicle.archived}
      marked={job.marked}
      icon={TOPIC_ICONS[job.type]}
      title={visitTitle(format, job)}
      detail={joinDetails(
        dayInYear(job.date),
        job.odometer !== null && distance(job.odometer, vehicle.distanceUnit),
        job.garage,

        ...piecesOf(job).flatMap((piece) => [swapText(format, piece, sets), piece.note]),
        job.note,
      )}
      figure={job.cost === null ? undefined : money(job.cost)}
      files={job.files}
      subFigure={job.foreign ? foreignMoney(job.foreign) : undefined}
    />
  );
}

export function JobList(props: RecordListProps) {
  const { vehicle, search } = props;
  const filters = workTypeChoices(useFormat());
  const sets = useLog(tireSetsOf, vehicle.id);
  const header = (
    <>
      {props.header}
      {search === null && <ServiceBookLinks vehicleId={vehicle.id} />}
      {!!search?.trim() && <LastDoneAnswer vehicle={vehicle} search={search} />}
    </>
  );
  return (
    <RecordList
      {...props}
      header={header}
      kind="job"
      icon={TOPIC_ICONS.service}
      read={readJobs}
      filters={filters}
      row={(job) => <JobRow job={job} vehicle={vehicle} sets={sets ?? []} />}
    />
  );
}
