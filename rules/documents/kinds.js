export const DOCUMENT_KINDS = ['doc', 'dossier', 'dpp', 'substance', 'history'];

/** The kinds that may cover one part instead of the whole pack. */
export const PART_KINDS = ['substance', 'dossier'];
