export { VictoryLine } from 'victory-native/lib/components/victory-line';
