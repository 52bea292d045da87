export { JobList } from './components/JobList';
