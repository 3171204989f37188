// Kinds are named in English, because a file reaches people in any country.
const KIND_NAMES = {
  doc: 'Declaration-of-Conformity',
  dossier: 'Technical-Dossier',
  dpp: 'Digital-Product-Passport',
  substance: 'Substance-Declaration',
  history: 'Packaging-History',
};

const EXTENSIONS = {
  'application/pdf': 'pdf',
  'application/json': 'json',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

// A name has up to three pieces of users' text, and file systems allow it 255 bytes.
const MAX_PIECE_BYTES = 60;
// Unpacked, a ZIP's name becomes a folder in every path.
const ZIP_SUBJECT_BYTES = 30;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const utf8Length = (text) => encodeURIComponent(text).replace(/%../g, '.').length;

function shortened(text, mostBytes) {
  const letters = Array.from(text).slice(0, mostBytes);
  while (utf8Length(letters.join('')) > mostBytes) letters.pop();
  return letters.join('');
}

/** Users' text, in any script, as a piece of a file name that is safe everywhere. It may be empty. */
const namePiece = (text, mostBytes = MAX_PIECE_BYTES) =>
  shortened(
    (text ?? '')
      .normalize('NFKC')
      .replace(/[^\p{L}\p{M}\d_.]+/gu, '-')
      .replace(/[.-]{2,}/g, '-'),
    mostBytes,
  ).replace(/^[.-]+|[.-]+$/g, '');

export const skuFolderName = (code, mostBytes) =>
  namePiece(code, mostBytes).replace(WINDOWS_DEVICE, 'SKU-$1') || 'SKU';

/** Such as `SKU-1042_Declaration-of-Conformity_v3_de.pdf`. */
export function documentFileName(skuCode, document, pieceBytes) {
  const { kind, title, component, version, language, issuedOn, mime } = document;
  const pieces = [
    skuFolderName(skuCode, pieceBytes),
    kind === 'dossier' && component ? 'Part-Evidence' : KIND_NAMES[kind],
    namePiece(component, pieceBytes),
    (kind === 'substance' || component) && namePiece(title, pieceBytes),
    `v${version}`,
    namePiece(language),
    !issuedOn && 'DRAFT',
  ];
  return `${pieces.filter(Boolean).join('_')}.${EXTENSIONS[mime] ?? 'bin'}`;
}

/** The name of a JSON passport's readable copy. */
export const readableFileName = ({ fileName }) => fileName.replace(/\.json$/, '_readable.pdf');

/** The end of a photo's id tells it from the SKU's others. */
export const photoFileName = (skuCode, id) => `${skuFolderName(skuCode)}_Photo_${id.slice(-8)}.jpg`;

export function evidencePackFileName(skuCodes, today) {
  const subject =
    skuCodes.length === 1
      ? skuFolderName(skuCodes[0], ZIP_SUBJECT_BYTES)
      : `${skuCodes.length}-SKUs`;
  return `${subject}_Evidence-Pack_${today}.zip`;
}

export const customerZipFileName = (company, today) =>
  `${skuFolderName(company, ZIP_SUBJECT_BYTES)}_Documents_${today}.zip`;

/** Gives each name back, numbered if it was given before in any letter case. */
export function uniqueNames(reserved = []) {
  const taken = new Set(reserved.map((name) => name.toLowerCase()));
  return (stem, ending = '') => {
    let name = stem + ending;
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = `${stem}_${copy}${ending}`;
    taken.add(name.toLowerCase());
    return name;
  };
}
