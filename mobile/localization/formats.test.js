import { LANGUAGES } from '@packaging-tracker/rules/languages';

import { formatsFor } from './formats';

it('writes dates, numbers and lists the European way', () => {
  const format = formatsFor('en');
  expect(format.day('2030-01-01')).toBe('1 Jan 2030');
  expect(format.list(['DE', 'FR', 'GR'].map(format.country))).toBe('Germany, France and Greece');
  expect(formatsFor('de').number(2985.5)).toBe('2.985,5');
});

it('never says that something was synced in the future', () => {
  expect(formatsFor('en').ago(5_000_000, 1_000_000)).toBe('just now');
});

it.each(LANGUAGES)('names countries and ages in %s', (language) => {
  const format = formatsFor(language);
  expect(format.country('PL')).toMatch(/^Pol/);
  expect(format.ago(1, 3 * 3_600_000)).toMatch(/3/);
});
