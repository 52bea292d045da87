export { IntervalFields } from './components/IntervalFields';
export { intervalValues, type IntervalValues, readInterval, setTypicalInterval } from './intervalValues';
export { useSuggestedText } from './useSuggestedText';
export { ReminderList } from './components/ReminderList';
export { ReminderTag } from './components/ReminderTag';
export { StarterOffer } from './components/StarterOffer';
export { defaultLeads, openReminder } from './reminderActions';
export { reminderAlerts } from './reminderAlerts';
export { intervalText, reminderOutline, reminderStatus, reminderTitle } from './reminderText';
