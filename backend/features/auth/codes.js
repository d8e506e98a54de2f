import { randomInt } from 'node:crypto';
import { MINUTE, Refusal } from '#rules';

const CODE_MS = 10 * MINUTE;
const WRONG_GUESSES = 5;

/** Mails a code to any address, known or not, so that the answer reveals nothing about accounts. */
export async function mailCode({ db, cipher, mail, now }, { email, codeChallenge }) {
  const code = String(randomInt(100_000_000)).padStart(8, '0');
  await db.service.query(
    `insert into sign_in_codes values ($1, $2, $3, 0, $4) on conflict (email_hash, challenge)
     do update set code_hash = excluded.code_hash, wrong_guesses = 0, expires_at = excluded.expires_at`,
    [cipher.hash('email', email), codeChallenge, cipher.hash('code', code), new Date(Date.parse(now()) + CODE_MS)],
  );
  await mail.send({
    to: email,
    subject: `Your Meter Tracker sign-in code is ${code}`,
    text: `Enter ${code} on the sign-in page. It works once, for 10 minutes.\nIf you did not ask for it, ignore this message.`,
  });
}

/** Refuses unless the code is right. A wrong guess is counted; `spend` uses a right one up. */
export async function checkCode({ db, cipher, now }, { email, code, codeChallenge }, { spend }) {
  const [attempt] = await db.service.query(
    `update sign_in_codes
     set wrong_guesses = case when code_hash <> $3 then wrong_guesses + 1 when $6 then $5 else wrong_guesses end
     where email_hash = $1 and challenge = $2 and expires_at > $4 and wrong_guesses < $5
     returning code_hash = $3 as matches`,
    [cipher.hash('email', email), codeChallenge, cipher.hash('code', code), now(), WRONG_GUESSES, spend],
  );
  if (!attempt?.matches) throw new Refusal('wrong_code');
}
