import { findCertificateFile } from './certificates.js';
import routes from './routes.js';

export default { routes, findUserFile: findCertificateFile };
