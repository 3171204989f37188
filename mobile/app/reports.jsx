export { default } from '../components/reports/Reports';
