import { collectHooks } from './core/hooks.js';
import { FEATURES } from './features.js';
import { openContext } from './platform/context.js';

const hooks = collectHooks(FEATURES);

/** The platform's context, with the features' `hooks` for the core to call. */
export const openTracker = (config, options) => openContext(config, { ...options, hooks });
