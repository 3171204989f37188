export { default } from '../components/photos/UnsentPhotos';
