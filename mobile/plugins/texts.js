const { readdirSync } = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../localization/languages');

/** By language, the words that the system shows for the app: in its prompts and its widget list. */
module.exports = Object.fromEntries(
  readdirSync(folder)
    .filter((name) => /^[a-z]{2}$/.test(name))
    .map((language) => {
      const read = (feature) => require(path.join(folder, language, `${feature}.json`));
      return [language, { ...read('system'), widgetName: read('widgets').heading }];
    }),
);
