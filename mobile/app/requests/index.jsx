export { default } from '../../components/requests/RequestList';
