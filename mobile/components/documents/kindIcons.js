export const KIND_ICONS = {
  doc: 'file-certificate-outline',
  dossier: 'folder-lock-outline',
  dpp: 'passport',
  substance: 'flask-outline',
  history: 'history',
};
