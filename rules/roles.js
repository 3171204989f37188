/** From least to most allowed. */
export const ROLES = ['viewer', 'member', 'admin'];

const LEAST_ROLE = {
  askSupplier: 'member',
  uploadPhoto: 'member',
  seeSharing: 'member',
  useWebsite: 'member',
  deleteAnyPhoto: 'admin',
  seeAnyAnswerLink: 'admin',
  editRecords: 'admin',
  override: 'admin',
  managePeople: 'admin',
};

export const may = (role, action) =>
  action in LEAST_ROLE && ROLES.indexOf(role) >= ROLES.indexOf(LEAST_ROLE[action]);
