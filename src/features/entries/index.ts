export { addEntry, editEntry, editReading, entryMenu, newEntryHref } from './entryActions';
export { TOPIC_ICONS } from './icons';
export { SavedRow } from './components/SavedRow';
export { noVehicleText } from './noVehicleText';
export { vehicleLabel } from './vehicleLabel';
