export { default } from '../components/offline/Storage';
