export const DOCUMENT_KINDS = ['doc', 'dossier', 'dpp', 'substance', 'history'];
