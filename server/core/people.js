/** How the record names who gave or accepted something. Takes `{ name?, email }`, or nothing. */
export function describePerson(person) {
  if (!person) return null;
  return person.name ? `${person.name} (${person.email})` : person.email;
}
