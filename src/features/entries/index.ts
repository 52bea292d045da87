export { EntryLoader, type EntryProps, useFirstAnswer } from './components/EntryLoader';
export {
  OdometerField,
  placeOdometerRefusal,
  readReading,
  readingDefaults,
  type ReadingValues,
} from './components/OdometerField';
export { useChosenVehicle, VehicleField } from './components/VehicleField';
export { addEntry, editEntry, editReading, entryMenu, newEntryHref } from './entryActions';
export { TOPIC_ICONS } from './icons';
export type { RecordListProps } from './recordList';
export { RecordList, withSubtotals } from './components/RecordList';
export { SavedRow } from './components/SavedRow';

export { CurrencyFields } from './components/CurrencyFields';
export { currencyDefaults, type CurrencyValues, readPayment } from './currencyValues';

export { DeleteButton } from './components/DeleteButton';
export { DeleteEntryButton } from './components/DeleteEntryButton';

export { noVehicleText } from './noVehicleText';
