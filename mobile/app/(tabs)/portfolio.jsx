export { default } from '../../components/portfolio/Portfolio';
