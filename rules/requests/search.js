import { fold } from '../search.js';

/** What a search of the requests looks in, on the server and in the app's stored list alike. */
export const searchTextOf = ({ partName, partCode, supplierName }) =>
  fold([partName, partCode ?? '', supplierName].join(' '));
