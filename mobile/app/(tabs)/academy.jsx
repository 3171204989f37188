export { default } from '../../components/academy/Academy';
