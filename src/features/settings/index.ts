export { pickLanguage } from './pickLanguage';
