import { getReady } from './run.js';

getReady();
