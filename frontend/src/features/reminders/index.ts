export { ReminderSwitch } from './ReminderSwitch';
export { ReminderSync } from './ReminderSync';
