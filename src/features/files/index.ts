export { openFile } from './openFile';
export { showFilesOf } from './showFilesOf';
