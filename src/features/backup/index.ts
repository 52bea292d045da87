export { restoreFrom } from './archiveActions';
export { FileTaskStatus } from './components/FileTaskStatus';
export { useFileTask } from './useFileTask';
