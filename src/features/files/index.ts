export { FileTiles, openFile } from './components/FileTiles';
export { askForFile } from './askForFile';
