export { default } from '../components/reports/Report';
