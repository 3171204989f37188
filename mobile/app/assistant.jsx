export { default } from '../components/assistant/ChatSheet';
