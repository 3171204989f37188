export { CameraView as default } from 'expo-camera';
