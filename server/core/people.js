/** How the record names who gave or accepted something. Takes `{ name?, email }`, or nothing. */
export function describePerson(person) {
  if (!person) return null;
  return person.name ? `${person.name} (${person.email})` : person.email;
}

/** How a timeline names a member. By the id, the name is found when their account is deleted. */
export const doneBy = ({ id, displayName }) => ({ by: displayName, byId: id });
