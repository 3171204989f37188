// A period is a month, '1' to '12', or a quarter, 'Q1' to 'Q4'. Null is the whole year.
const ALL_MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function monthsOf(period) {
  if (!period) return ALL_MONTHS;
  if (period[0] !== 'Q') return [Number(period)];
  return ALL_MONTHS.slice(3 * period[1] - 3, 3 * period[1]);
}

export const overlap = (one, other) =>
  monthsOf(one).some((month) => monthsOf(other).includes(month));

export const hasEnded = (year, period, today) =>
  `${year}-${String(monthsOf(period).at(-1)).padStart(2, '0')}` < today.slice(0, 7);
