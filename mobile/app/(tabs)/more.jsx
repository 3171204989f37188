export { default } from '../../components/more/More';
