import { tryAction } from '@/components/actions/tryAction';
import { askChoice } from '@/components/overlay/askChoice';
import { attachmentsOf } from '@/db/reads/attachments';
import { jobPage } from '@/db/reads/jobs';
import type { VehicleRow } from '@/db/schema';
import { JOB_TYPES, type WorkType } from '@/domain/records/vocabulary';
import { RecordList, type RecordListProps, SavedRow, TOPIC_ICONS, withSubtotals } from '@/features/entries';
import { openFile } from '@/features/files';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { readLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

type JobItem = Awaited<ReturnType<typeof jobPage>>[number];

const readJobs = withSubtotals<JobItem, WorkType>(jobPage, 'job');

function JobRow({ job, vehicle }: { job: JobItem; vehicle: VehicleRow }) {
  const { t, dayInYear, distance, money } = useFormat();
  const fileCount = job.files > 0 && t('job.files', { count: job.files });
  const showFiles = () =>
    tryAction(async () => {
      const files = await readLog((db) => attachmentsOf(db, job.id));
      const options = files.map((file, value) => ({ value, label: file.name || t('file.photo') }));
      const file = files[files.length === 1 ? 0 : ((await askChoice(t('job.showFiles'), options))?.value ?? -1)];
      if (file) openFile(file);
    });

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
        fileCount,
        job.note,
      )}
      figure={job.cost ? money(job.cost) : NO_FIGURE}
      moreActions={[job.files > 0 && { icon: 'attach-outline', label: t('job.showFiles'), run: showFiles }]}
      {...(vehicle.archived && job.files > 0 && { onPress: showFiles })}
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
