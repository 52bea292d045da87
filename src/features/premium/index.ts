export { PremiumGate } from './components/PremiumGate';
export { usePlanText } from './usePlanText';
