const NAMED = 20;

/** The first of a list of names, for a notice, and how many more there are. */
export function someOf(names) {
  const more = names.length - NAMED;
  return (
    names.slice(0, NAMED).join('; ') + (more > 0 ? `; and ${more.toLocaleString('en')} more` : '')
  );
}
