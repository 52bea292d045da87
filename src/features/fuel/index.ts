export { FillList } from './components/FillList';
export { HomeAverages } from './components/HomeAverages';
export { averageExplanation, fuelIconOf, wordingOf } from './fuelText';
