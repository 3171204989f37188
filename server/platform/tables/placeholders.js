// What people and programs write in a cell that has no value.
import { wordKey, wordSet } from './words.js';

const LONGEST = 24;
const ONLY_MARKS = /^[-‐‑‒–—―−_./\s[\](){}]+$/;

// Written by programs, or as an abbreviation: nobody's name for anything.
const MARKS = wordSet(
  'false, falsch, faux, falso, onwaar, fałsz, null, undefined, <na>, \\N, n/a, n/d, s/o, n/v, n/z',
);

const NOTHING = wordSet(
  'na, nan, nil, none, nothing, empty, blank, not applicable',
  'kein, keine, keiner, keins, nichts, ohne, leer, entfällt, nicht zutreffend, n.z.',
  'aucun, aucune, néant, rien, vide, sans objet, s.o., non applicable',
  'ninguno, ninguna, nada, vacío, no aplica, no aplicable, no procede',
  'nessuno, nessuna, niente, nulla, vuoto, non applicabile',
  'geen, niets, leeg, n.v.t., niet van toepassing',
  'żaden, żadne, nie dotyczy, brak, puste',
  'nenhum, nenhuma, vazio, não aplicável, não se aplica',
);

const NOT_KNOWN = wordSet(
  '?, ??, ???, unknown, tbd, tbc, not available, no data, n.d.',
  'unbekannt, k.A., keine Angabe, n.v., nicht vorhanden',
  'inconnu, inconnue, non disponible, non renseigné',
  'desconocido, no disponible, sin datos, s/d',
  'sconosciuto, non disponibile',
  'onbekend, n.b., niet bekend',
  'nieznany, brak danych, b.d., b/d',
  'desconhecido, não disponível, sem dados',
);

/** Also reads "(none)" and "[blank]". */
const among =
  (...sets) =>
  (cell) => {
    if (typeof cell !== 'string') return cell === false;
    if (ONLY_MARKS.test(cell)) return true;
    if (cell.length > LONGEST || /\d/.test(cell)) return false;
    const key = wordKey(cell).replace(/^[([](.+)[)\]]$/, '$1');
    return sets.some((set) => set.has(key));
  };

const isMark = among(MARKS);

/** For a product's name or code, which may well be "NAN" or "Nada". */
export const isEmptyMark = (cell) => isMark(cell) || cell === 'NaN' || cell === 'nan';

/** For a list of what is lacking, where "unknown" must not pass for "nothing". */
export const meansNothing = among(MARKS, NOTHING);

export const meansNoValue = among(MARKS, NOTHING, NOT_KNOWN);

/** Has a cell reader take placeholders for empty cells. */
export const withPlaceholders = (read, isPlaceholder = meansNoValue) =>
  Object.assign(read, { isPlaceholder });
