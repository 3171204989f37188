export { default } from '../components/deadlines/Deadlines';
