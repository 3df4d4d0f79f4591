export { MeterRemindersScreen as default } from '../../../features/reminders/meter-reminders-screen';
