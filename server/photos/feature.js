import { findPhotoFile, photosBySku } from './queries.js';
import routes, { photo } from './routes.js';

export default {
  routes,
  skuSection: { name: 'photos', schema: photo, load: photosBySku },
  findFile: findPhotoFile,
};
