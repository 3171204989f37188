export { default } from '../components/steps/ItemSteps';
