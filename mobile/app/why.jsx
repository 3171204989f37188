export { default } from '../components/steps/WhyThisStep';
