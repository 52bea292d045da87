export { EntryLoader, type EntryProps, useFirstAnswer } from './components/EntryLoader';
export {
  OdometerField,
  placeOdometerRefusal,
  readReading,
  readingDefaults,
  type ReadingValues,
} from './components/OdometerField';
export { useChosenVehicle, VehicleField } from './components/VehicleField';
export type { RecordListProps } from './recordList';
export { RecordList, withSubtotals } from './components/RecordList';
export { CurrencyFields } from './components/CurrencyFields';
export { currencyDefaults, type CurrencyValues, readPayment } from './currencyValues';
export { DeleteButton } from './components/DeleteButton';
export { DeleteEntryButton } from './components/DeleteEntryButton';
