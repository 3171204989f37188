import { splitRef } from '@packaging-tracker/rules/articles';

export function articleName(t, ref) {
  const { kind, number } = splitRef(ref);
  return t(`articles:name.${kind}`, { number });
}
