import { activeFilters, narrow } from '../portfolio/search';

// A choice is `{ type: 'workspace' }`, `{ type: 'filter', filter }` or `{ type: 'skus', ids }`.
// SKUs that were picked one by one or in a selection all go into a single choice.

export const choiceKey = ({ type, filter }) =>
  filter
    ? activeFilters(filter)
        .map(({ group, value }) => `${group}:${value}`)
        .sort()
        .join()
    : type;

const pickedIn = (choices) => choices.find(({ type }) => type === 'skus')?.ids ?? [];

function replacing(choices, choice) {
  const others = choices.filter((other) => choiceKey(other) !== choiceKey(choice));
  return choice.ids?.length === 0 ? others : [...others, choice];
}

export const withChoice = (choices, choice) =>
  replacing(
    choices,
    choice.ids ? { ...choice, ids: [...new Set([...pickedIn(choices), ...choice.ids])] } : choice,
  );

export function withoutChoice(choices, choice) {
  if (!choice.ids) return choices.filter((other) => choiceKey(other) !== choiceKey(choice));
  const dropped = new Set(choice.ids);
  return replacing(choices, { ...choice, ids: pickedIn(choices).filter((id) => !dropped.has(id)) });
}

/** The SKUs of the portfolio's `entries` that a choice covers today. */
export function coveredBy({ filter, ids }, entries, today) {
  const skus = (filter ? narrow(entries, filter, today) : entries).map(({ sku }) => sku);
  const picked = ids && new Set(ids);
  return picked ? skus.filter(({ id }) => picked.has(id)) : skus;
}
