// Takes from Node what a phone lacks, so that dependencies are tested without it too.
const { statics, methods } = require('./hermes-lacks.json');

// React Native's own, whose signals have no `reason`.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');

Object.assign(globalThis, { AbortController, AbortSignal });

const builtIn = (path) => path.split('.').reduce((owner, name) => owner[name], globalThis);

for (const [owner, names] of Object.entries(statics)) {
  for (const name of names) delete builtIn(owner)[name];
}
for (const [owner, names] of Object.entries(methods)) {
  for (const name of names) delete builtIn(owner).prototype[name];
}

delete Intl.PluralRules;
require('intl-pluralrules');
