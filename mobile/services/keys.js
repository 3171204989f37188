/**
 * The key of every query, without its scope. A key reloads all that begin with it, so a function
 * called with no argument names the whole family. Keys also name what is stored on the device.
 */
const family =
  (...start) =>
  (...rest) => [...start, ...rest];

export const keys = {
  everything: [],

  // The user's, whichever workspace is active.
  workspaces: ['workspaces'],
  notifications: ['notifications'],
  reminders: ['reminders'],
  assistant: ['assistant'],
  article: family('article'),
  courses: ['courses'],
  progress: ['progress'],
  certificates: ['certificates'],
  offer: ['offer'],

  // The active workspace's.
  portfolio: ['portfolio'],
  sku: family('sku'),
  skuHistory: (id) => ['sku', id, 'history'],
  requests: ['requests'],
  requestList: ['requests', 'all'],
  request: family('requests', 'one'),
  requestPreview: family('requests', 'preview'),
  owedBySupplier: family('requests', 'owed'),
  suppliers: ['suppliers'],
  supplierList: ['suppliers', 'all'],
  supplier: family('suppliers', 'one'),
  nextStep: ['next-step'],
  levelHistory: ['next-step', 'level-history'],
  actionPlan: family('action-plan'),
  stepSkus: family('step-skus'),
  deadlines: ['deadlines'],
  reports: ['reports'],
  evidencePack: family('evidence-pack'),
  packs: family('packs'),
  links: ['links'],
  passport: family('passport'),
};

/** The views of the plan, whose stored copies hold only until the portfolio changes. */
export const PLAN_KEYS = [keys.actionPlan(), keys.stepSkus()];

/** What any change to the workspace's SKUs can outdate, besides the portfolio itself. */
export const FOLLOWS_PORTFOLIO = [
  keys.workspaces,
  keys.nextStep,
  ...PLAN_KEYS,
  keys.sku(),
  keys.requests,
  keys.suppliers,
  keys.reports,
  keys.packs(),
];
