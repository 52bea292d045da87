export { PAPER_ICONS, paperTitle } from './paperText';
