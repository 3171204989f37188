// The words that say, in a file's name, what the file is.
const SUBSTANCE = { kind: 'substance' };

const PHRASES = [
  [
    { kind: 'doc' },
    'DoC, declaration of conformity, conformity declaration, conformity, Konformitätserklärung, Konformitaetserklaerung, déclaration de conformité, déclaration UE de conformité, declaración de conformidad, declaración UE de conformidad, dichiarazione di conformità, conformiteitsverklaring, deklaracja zgodności, declaração de conformidade, declaração UE de conformidade, declarations of conformity, Konformitätserklärungen',
  ],
  [
    { kind: 'dossier' },
    'dossier, dossiers, technical dossier, technical documentation, technical file, tech file, part evidence, technische Dokumentation, documentation technique, dossier technique, documentación técnica, documentazione tecnica, fascicolo tecnico, technische documentatie, dokumentacja techniczna, documentação técnica',
  ],
  [
    { kind: 'dpp' },
    'DPP, passport, passports, product passport, digital product passport, Produktpass, digitaler Produktpass, passeport, passeport numérique de produit, pasaporte, pasaporte digital del producto, passaporto, passaporto digitale di prodotto, productpaspoort, paszport, passaporte, passaporte digital do produto',
  ],
  [
    { kind: 'history' },
    "history, packaging history, Historie, Verpackungshistorie, historique, historique de l'emballage, historial, historial del envase, cronologia, geschiedenis, verpakkingsgeschiedenis, historia, histórico, histórico da embalagem",
  ],
  [
    SUBSTANCE,
    'substance, substances, substance declaration, substance declarations, article 5, art 5, art5, Artikel 5, artículo 5, articolo 5, artigo 5, Stofferklärung, Stofferklaerung, déclaration de substances, sustancias, declaración de sustancias, sostanze, stoffenverklaring, substancje, substancji, substâncias, declaração de substâncias',
  ],
  [{ ...SUBSTANCE, covers: 'pfas' }, 'PFAS'],
  [
    { ...SUBSTANCE, covers: 'heavy_metals' },
    'heavy metals, heavy metal, heavymetals, Schwermetalle, Schwermetall, Schwermetallerklärung, métaux lourds, metales pesados, metalli pesanti, zware metalen, metale ciężkie, metali ciężkich, metais pesados',
  ],
  [
    { isDraft: true },
    'draft, drafts, Entwurf, brouillon, borrador, bozza, concept, wersja robocza, rascunho',
  ],
  [
    { marksLastDay: true },
    "valid until, valid to, until, expires, expiry, exp, gültig bis, gueltig bis, bis, jusqu'au, hasta, fino al, geldig tot, tot, ważna do, até",
  ],
  [{}, 'SKU, art, no, nr, EAN, GTIN, EU, UE, PPWR, 2025 40, and, und'],
];

/** `[phrase, meaning]`. An empty meaning is that of a word which only accompanies others. */
export const NAME_WORDS = PHRASES.flatMap(([meaning, phrases]) =>
  phrases.split(', ').map((phrase) => [phrase, meaning]),
);

/** What follows a company's name, and is often left out. */
export const LEGAL_FORM =
  /(?: (?:gmbh|ag|kg|co|ltd|limited|plc|inc|llc|s ?a|s ?a ?s|s ?a ?r ?l|s ?l|s ?r ?l|s ?p ?a|[bn] ?v|lda|sp z o ?o|ab|oy))+$/;

export const EU_LANGUAGES = new Set(
  'bg cs da de el en es et fi fr ga hr hu it lt lv mt nl pl pt ro sk sl sv'.split(' '),
);

/** Language codes that are everyday words too, as in "rapport de test". */
export const LINKING_WORDS = new Set(['da', 'de', 'el', 'en', 'et']);
