export { default } from '../components/scanner/Scanner';
