import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import nl from './nl.js';
import pl from './pl.js';
import pt from './pt.js';

/** By language. They live here because the app's viewer and the server's PDF share them. */
export const LABELS = { en, de, fr, es, it, nl, pl, pt };
