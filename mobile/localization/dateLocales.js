// Written by scripts/write-locale-data.js.
import { de } from 'date-fns/locale/de';
import { enGB as en } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';

export const DATE_LOCALES = { en, de, fr, es, it, nl, pl, pt };
