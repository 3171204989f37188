import { seriesOf } from './versions.js';

/** What the versions of one paper share, in whatever language. */
export const paperOf = (document) => seriesOf({ ...document, language: null });

/**
 * Whether a current document stands beside a current translation with another number. Each language
 * is numbered apart, so the lower would look outdated: such documents go by their language alone.
 */
export const goesByLanguage = (document, documents) =>
  Boolean(document.language) &&
  document.status === 'current' &&
  documents.some(
    (other) =>
      other.status === 'current' &&
      other.version !== document.version &&
      other.language !== document.language &&
      paperOf(other) === paperOf(document),
  );
