export { Chart } from './components/Chart';
export { ScopePicker } from './components/ScopePicker';
export { type ChosenScope, periodText, useScopeChoice } from './useScopeChoice';
