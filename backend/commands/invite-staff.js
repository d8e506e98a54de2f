import sql from 'sql-template-tag';
import { inputs } from '#rules';
import { readConfig, StartError } from '#platform/config.js';
import { openStore } from '#platform/index.js';
import { insertUser } from '../features/users/invites.js';

/** The way back in for a utility none of whose staff can read their mail. */
export default async function inviteStaff(email, displayName) {
  const { data: person, error } = inputs.invite.safeParse({ email, displayName, role: 'staff' });
  if (error) throw new StartError(error.issues[0].message);
  const { db, cipher } = await openStore(readConfig(process.env));
  try {
    const [utility] = await db.service.query(sql`select id from organisations where type = 'utility'`);
    if (!utility) throw new StartError('This server has not been set up. Start it, and open the link that it prints.');
    const now = () => new Date().toISOString();
    if (!(await insertUser({ cipher, now }, db.service, { ...person, orgId: utility.id, status: 'invited' })))
      throw new StartError('That e-mail address already has an account or an invite.');
    console.log(`${person.email} can sign in as utility staff within 7 days.`);
  } finally {
    await db.close();
  }
}
