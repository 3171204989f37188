import { ADVISORIES } from '../advisories.js';
import { RULES } from './ruleset.js';
import de from './translations/de.js';
import es from './translations/es.js';
import fr from './translations/fr.js';
import it from './translations/it.js';
import nl from './translations/nl.js';
import pl from './translations/pl.js';
import pt from './translations/pt.js';

const english = {
  ...Object.fromEntries([...RULES, ...ADVISORIES].map(({ id, messages }) => [id, messages])),
  none: {
    title: 'Nothing due',
    reason: 'None of the five rules finds anything to do.',
    reasonAdvisories:
      'None of the five rules finds anything to do, but the points below still need you.',
    reasonEmpty: 'This workspace has no SKUs to assess yet.',
  },
  fields: {
    heavy_metals: 'heavy metals',
    pfas: 'PFAS',
    recycled_content: 'recycled content',
    weight: 'weight',
    material_composition: 'material composition',
    recyclability_evidence: 'recyclability evidence',
    food_contact_declaration: 'food-contact declaration',
  },
};

/** The engine's wording by language, in i18next's format. */
export const MESSAGES = { en: english, de, fr, es, it, nl, pl, pt };
