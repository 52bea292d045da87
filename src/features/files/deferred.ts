export { FileTiles } from './components/FileTiles';
