export const DOCUMENT_KINDS = ['doc', 'dossier', 'dpp', 'substance', 'history'];

/** An authority will ask for these, so their absence is a warning and not merely a fact. */
export const EVIDENCE_KINDS = ['doc', 'dossier', 'substance'];
