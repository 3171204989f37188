import { workspacePath } from '@packaging-tracker/rules/website';

/**
 * The address at which a piece of work is done; `segments` are those of `workspacePath`. A company's
 * own website has pages that we do not know, so its one address stands for all of them.
 */
export const websiteLink = ({ websiteUrl, publicUrl }, workspaceId, ...segments) =>
  websiteUrl ?? (publicUrl && publicUrl + workspacePath(workspaceId, ...segments));
