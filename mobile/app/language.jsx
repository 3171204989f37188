export { default } from '../components/settings/Language';
