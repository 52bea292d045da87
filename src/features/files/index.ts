export { FileTiles, openFile } from './components/FileTiles';

export { showFilesOf } from './showFilesOf';
