/** Who may see what, as named audiences. The database's policies and the live events both follow this. */
export const audience = {
  staff: 'staff',
  company: (orgId) => `company:${orgId}`,
  // An installer who moves to another company leaves its meters behind.
  holder: (uid, orgId) => `holder:${uid}:${orgId}`,
  user: (uid) => `user:${uid}`,
  session: (id) => `session:${id}`,
};

export function audiencesOf({ uid, role, orgId }) {
  const shared = {
    staff: [audience.staff],
    map_user: [audience.company(orgId)],
    installer: [audience.holder(uid, orgId)],
  };
  return [audience.user(uid), ...shared[role]];
}

export const overseersOf = (orgId) => (orgId ? [audience.staff, audience.company(orgId)] : [audience.staff]);

export const watchersOf = ({ mapOrgId, installerId }) =>
  installerId ? [...overseersOf(mapOrgId), audience.holder(installerId, mapOrgId)] : overseersOf(mapOrgId);

export const maySee = (user, meter) => audiencesOf(user).some((name) => watchersOf(meter).includes(name));
