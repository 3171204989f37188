// A few milliseconds of look-ups on a phone.
const PER_TURN = 5000;

/** `filter` for a list that may be long. Between turns the app answers the user. */
export async function filterInTurns(items, test) {
  const found = [];
  for (let start = 0; start < items.length; start += PER_TURN) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    found.push(...items.slice(start, start + PER_TURN).filter(test));
  }
  return found;
}
