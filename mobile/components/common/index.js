export { default as Gradient } from './Gradient';
export { default as Hero } from './Hero';
export { default as LastSynced } from './LastSynced';
export { default as List } from './List';
export { default as ListDetail } from './ListDetail';
export { default as Notice } from './Notice';
export { default as QueryView } from './QueryView';
export { default as Screen } from './Screen';
