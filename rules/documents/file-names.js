// Names stay in English and ASCII: they reach people in any country, through any mail program.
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

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
};

const MAX_PIECE_LENGTH = 40;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Users' text as a piece of a file name that is safe on every system. It may come out empty. */
const namePiece = (text) =>
  (text ?? '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæÆœŒøØłŁ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\w.]+/g, '-')
    .replace(/[.-]{2,}/g, '-')
    .slice(0, MAX_PIECE_LENGTH)
    .replace(/^[.-]+|[.-]+$/g, '');

export const skuFolderName = (code) => namePiece(code).replace(WINDOWS_DEVICE, 'SKU-$1') || 'SKU';

/** Such as `SKU-1042_Declaration-of-Conformity_v3_de.pdf`. */
export function documentFileName(skuCode, document) {
  const { kind, title, component, version, language, issuedOn, mime } = document;
  const pieces = [
    skuFolderName(skuCode),
    kind === 'dossier' && component ? 'Part-Evidence' : KIND_NAMES[kind],
    namePiece(component),
    (kind === 'substance' || component) && namePiece(title),
    `v${version}`,
    namePiece(language),
    !issuedOn && 'DRAFT',
  ];
  return `${pieces.filter(Boolean).join('_')}.${EXTENSIONS[mime] ?? 'bin'}`;
}

/** The name of a JSON passport's readable copy. */
export const readableFileName = ({ fileName }) => fileName.replace(/\.json$/, '_readable.pdf');

export function evidencePackFileName(skuCodes, today) {
  const subject = skuCodes.length === 1 ? skuFolderName(skuCodes[0]) : `${skuCodes.length}-SKUs`;
  return `${subject}_Evidence-Pack_${today}.zip`;
}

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
