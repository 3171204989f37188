export { default } from '../components/notifications/Notifications';
