import de from './messages/de.js';
import en from './messages/en.js';
import es from './messages/es.js';
import fr from './messages/fr.js';
import it from './messages/it.js';
import nl from './messages/nl.js';
import pl from './messages/pl.js';
import pt from './messages/pt.js';

// A `locale` stands where the bare tag would give American or Brazilian dates and numbers.
const TABLE = {
  en: { name: 'English', messages: en, locale: 'en-GB' },
  de: { name: 'Deutsch', messages: de },
  fr: { name: 'Français', messages: fr },
  es: { name: 'Español', messages: es },
  it: { name: 'Italiano', messages: it },
  nl: { name: 'Nederlands', messages: nl },
  pl: { name: 'Polski', messages: pl },
  pt: { name: 'Português', messages: pt, locale: 'pt-PT' },
};

export const LANGUAGES = Object.keys(TABLE);

const column = (key) => Object.fromEntries(LANGUAGES.map((code) => [code, TABLE[code][key]]));

/** Each language in its own words, so that a reader finds theirs whichever one is showing. */
export const LANGUAGE_NAMES = column('name');

/** The shared wording by language, in i18next's format. Server and app load it as `rules`. */
export const MESSAGES = column('messages');

/** The locale to hand to `Intl` for one of our languages. */
export const localeOf = (language) => TABLE[language]?.locale ?? language;
