export { default } from '../components/reminders/Reminders';
