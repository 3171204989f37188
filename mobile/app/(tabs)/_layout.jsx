export { default } from '../../components/navigation/TabRoutes';
