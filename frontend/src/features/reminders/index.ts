export { ReminderSync } from './ReminderSync';
