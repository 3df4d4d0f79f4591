export { ReminderFormScreen as default } from '../../../features/reminders/reminder-form-screen';
