/** Limits that the app's composer and the server both hold to. */
export const ASSISTANT_LIMITS = { questionLength: 500, questionsPerDay: 30, citations: 3 };
