export { default } from '../components/steps/ActionPlan';
