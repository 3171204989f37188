/** Deadlines from `today` on, soonest first. Those on one day keep the order they came in. */
export const deadlinesFrom = (deadlines, today) =>
  deadlines
    .map((deadline, position) => ({ deadline, position }))
    .filter(({ deadline }) => deadline.date >= today)
    .sort(
      (a, b) =>
        Date.parse(a.deadline.date) - Date.parse(b.deadline.date) || a.position - b.position,
    )
    .map(({ deadline }) => deadline);

export const nextDeadline = (deadlines, today) => deadlinesFrom(deadlines, today)[0] ?? null;
