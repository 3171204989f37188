export { default } from '../components/home/LevelHistory';
