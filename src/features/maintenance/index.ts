export { JobList } from './components/JobList';

export { ServiceHistoryRow } from './components/ServiceHistoryRow';
