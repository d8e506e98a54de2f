/** Who may see what, as named audiences. The database's policies and the live events both follow this. */
export const audience = {
  staff: 'staff',
  company: (orgId) => `company:${orgId}`,
  user: (uid) => `user:${uid}`,
};

export function audiencesOf({ uid, role, orgId }) {
  const shared = { staff: [audience.staff], map_user: [audience.company(orgId)], installer: [] };
  return [audience.user(uid), ...shared[role]];
}

export const overseersOf = (orgId) => (orgId ? [audience.staff, audience.company(orgId)] : [audience.staff]);

export const watchersOf = ({ mapOrgId, installerId }) =>
  installerId ? [...overseersOf(mapOrgId), audience.user(installerId)] : overseersOf(mapOrgId);

export const maySee = (user, meter) => audiencesOf(user).some((name) => watchersOf(meter).includes(name));
