import { stepsBySku } from './plan.js';
import routes from './routes.js';
import { stepSchema } from './schemas.js';

export default { routes, skuSection: { name: 'findings', schema: stepSchema, load: stepsBySku } };
