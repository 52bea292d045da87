export {
  IntervalFields,
  intervalValues,
  type IntervalValues,
  readInterval,
  setTypicalInterval,
} from './components/IntervalFields';
export { ReminderList } from './components/ReminderList';
export { ReminderTag } from './components/ReminderTag';
export { StarterOffer } from './components/StarterOffer';
export { defaultLeads, openReminder } from './reminderActions';
export { reminderAlerts } from './reminderAlerts';
export { reminderOutline, reminderStatus, reminderTitle } from './reminderText';
