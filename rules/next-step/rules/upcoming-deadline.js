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
    page: null,
    target: ['deadline', deadline.id],
  }),
};
