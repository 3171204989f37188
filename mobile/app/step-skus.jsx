export { default } from '../components/steps/StepSkus';
