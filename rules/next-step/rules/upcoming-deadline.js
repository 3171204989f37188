import { daysBetween } from '../../calendar.js';
import { deadlinesFrom } from '../../deadlines.js';

const WINDOW_DAYS = 30;

export default {
  id: 'upcoming-deadline',
  due: (deadlines, today) =>
    deadlinesFrom(deadlines, today).filter(({ date }) => daysBetween(today, date) <= WINDOW_DAYS),
  explain: ({ deadline }, { format }) => ({
    reason: deadline.conditional ? 'reasonConditional' : 'reason',
    values: { title: deadline.title, binds: deadline.binds, date: format.date(deadline.date) },
    article: deadline.article,
    dueOn: deadline.date,
    dueConditional: deadline.conditional,
    onWebsite: false,
    target: ['deadline', deadline.id],
  }),
  messages: {
    label: 'Deadline within 30 days',
    title: 'Coming up: {{title}}',
    reason: 'The date is {{date}}. It binds: {{binds}}.',
    reasonConditional:
      'The date is {{date}} at the earliest: it moves if the EU act that it depends on is late. It binds: {{binds}}.',
    action: 'See the deadline',
  },
};
