export { default } from '../components/reminders/ReminderEditor';
