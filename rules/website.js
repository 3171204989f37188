/** Where the built-in website lies on its server. */
export const WEBSITE_ROOT = '/manage';

/** The pages about a person's own account. They are the built-in website's for every company. */
export const ACCOUNT_PAGES = {
  signIn: `${WEBSITE_ROOT}/sign-in`,
  forgotPassword: `${WEBSITE_ROOT}/forgot-password`,
  account: `${WEBSITE_ROOT}/account`,
};

/**
 * The path of a page in a workspace: the overview, or one of `import`, `documents`, `skus`,
 * `review`, `suppliers`, `links` and `people`. An id after `skus`, `review` (a request's) or
 * `suppliers` opens that record.
 */
export const workspacePath = (workspaceId, ...segments) =>
  [WEBSITE_ROOT, 'w', ...[workspaceId, ...segments].map(encodeURIComponent)].join('/');
