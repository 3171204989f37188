export { default } from '../components/academy/Certificates';
