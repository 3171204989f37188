import { findCertificateFile } from './certificates.js';
import routes from './routes.js';
import { testStoreRoutes } from './test-store.js';

export default { routes: [routes, testStoreRoutes], findUserFile: findCertificateFile };
