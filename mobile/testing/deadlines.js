/** Out of order, with a past date, a shared day, and dates in winter and in summer time. */
export const DEADLINES = [
  { id: 'label', date: '2028-08-12', title: 'Harmonised material label', conditional: true },
  { id: 'applies', date: '2026-08-12', title: 'The regulation applies', conditional: false },
  { id: 'symbol', date: '2027-02-12', title: 'EPR symbols in digital form', conditional: false },
  { id: 'penalties', date: '2027-02-12', title: 'Penalty rules are due', conditional: false },
];

const HEADING = 'Next regulatory date';

/** What a home-screen widget that was fed on 6 January 2027 reads at each later instant. */
export const WIDGET_TEXTS = [
  ['2027-01-06T12:00:00Z', [HEADING, '12 Feb 2027', 'EPR symbols in digital form']],
  ['2027-02-12T22:59:00Z', [HEADING, '12 Feb 2027', 'EPR symbols in digital form']],
  ['2027-02-12T23:00:00Z', [HEADING, '12 Aug 2028 at the earliest', 'Harmonised material label']],
  ['2028-08-12T21:59:00Z', [HEADING, '12 Aug 2028 at the earliest', 'Harmonised material label']],
  ['2028-08-12T22:00:00Z', [HEADING, '—', 'No further dates are set']],
];
