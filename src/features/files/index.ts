export { FileTiles, openFile } from './components/FileTiles';
