const MEGABYTE = 1024 * 1024;

/** Limits that the app's form, the supplier's page and the server all hold to. */
export const REQUEST_LIMITS = {
  messageLength: 1000,
  partsPerMail: 2000,
  answerLength: 1000,
  nameLength: 120,
  emailLength: 254,
  fileBytes: 20 * MEGABYTE,
  imagePixels: 120_000_000,
  filesPerSubmission: 10,
  filesPerLink: 50,
  bytesPerLink: 200 * MEGABYTE,
  correctionsPerLink: 10,
  referralsPerLink: 5,
  visitsPerWindow: 600,
  visitWindowMs: 15 * 60_000,
};
