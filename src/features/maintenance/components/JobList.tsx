import { jobPage } from '@/db/reads/jobs';
import type { VehicleRow } from '@/db/schema';
import { JOB_TYPES, type WorkType } from '@/domain/records/vocabulary';
import { RecordList, type RecordListProps, SavedRow, TOPIC_ICONS, withSubtotals } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

type JobItem = Awaited<ReturnType<typeof jobPage>>[number];

const readJobs = withSubtotals<JobItem, WorkType>(jobPage, 'job');

function JobRow({ job, vehicle }: { job: JobItem; vehicle: VehicleRow }) {
  const { t, dayInYear, distance, money, foreignMoney } = useFormat();

  return (
    <SavedRow
      entry={{ kind: 'job', id: job.id }}
      readOnly={vehicle.archived}
      marked={job.marked}
      icon={TOPIC_ICONS[job.type]}
      title={t(`work.${job.type}`)}
      detail={joinDetails(
        dayInYear(job.date),
        job.odometer !== null && distance(job.odometer, vehicle.distanceUnit),
        job.garage,

        job.note,
      )}
      figure={job.cost === null ? undefined : money(job.cost)}
      files={job.files}
      subFigure={job.foreign ? foreignMoney(job.foreign) : undefined}
    />
  );
}

export function JobList(props: RecordListProps) {
  const { t } = useFormat();
  const filters = JOB_TYPES.map((value) => ({ value, label: t(`work.${value}`), icon: TOPIC_ICONS[value] }));
  return (
    <RecordList
      {...props}
      kind="job"
      icon={TOPIC_ICONS.service}
      read={readJobs}
      filters={filters}
      row={(job) => <JobRow job={job} vehicle={props.vehicle} />}
    />
  );
}
