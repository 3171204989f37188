export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'pt'];

// The bare tags would give American and Brazilian dates and numbers.
const EUROPEAN_LOCALES = { en: 'en-GB', pt: 'pt-PT' };

/** The locale to hand to `Intl` for one of our languages. */
export const localeOf = (language) => EUROPEAN_LOCALES[language] ?? language;
