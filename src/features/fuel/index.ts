export { HomeAverages } from './components/HomeAverages';
export { averageExplanation, fuelIconOf, wordingOf } from './fuelText';
