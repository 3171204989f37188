import { getReady } from './run.js';

getReady();
process.argv.splice(2, 0, 'demo');
await import('../server/cli/main.js');
