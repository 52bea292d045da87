export { Chart } from './components/Chart';
export { ScopePicker } from './components/ScopePicker';
export { StatisticsPrefetcher } from './components/StatisticsPrefetcher';
export { type ChosenScope, periodText, useScopeChoice } from './useScopeChoice';
