export { IntervalFields } from './components/IntervalFields';
export { intervalValues, type IntervalValues, readInterval, setTypicalInterval } from './intervalValues';
export { useSuggestedText } from './useSuggestedText';
export { ReminderList } from './components/ReminderList';
export { reminderAlerts } from './reminderAlerts';
