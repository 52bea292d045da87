export { restoreFrom } from './archiveActions';
export { JobStatus } from './components/JobStatus';
export { type FileJob, useFileJob } from './useFileJob';
