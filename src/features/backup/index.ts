export { restoreFrom } from './archiveActions';
export { JobStatus } from './components/JobStatus';
export { useFileJob } from './useFileJob';
