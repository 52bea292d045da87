export { ReminderTag } from './components/ReminderTag';
export { StarterOffer } from './components/StarterOffer';
export { defaultLeads, openReminder } from './reminderActions';
export { intervalText, reminderOutline, reminderStatus, reminderTitle } from './reminderText';
