import { randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import { MINUTE, Refusal } from '#rules';
import { countingCode, guessesLeft, WRONG_GUESSES_PER_CODE } from './tries.js';

const CODE_MS = 10 * MINUTE;
const CODE_DIGITS = 8;
const LONG_CODE_DIGITS = 20;

const digits = (length) => Array.from({ length }, () => randomInt(10)).join('');

/**
 * Mails a code to any address, known or not, so that the answer reveals nothing about accounts. The long code beside
 * it is beyond guessing, so it still works when strangers have used up the guesses at the short one.
 */
export async function mailCode(platform, { email, codeChallenge, network }) {
  const { db, cipher, mail, now } = platform;
  const [code, longCode] = [CODE_DIGITS, LONG_CODE_DIGITS].map(digits);
  const text = [
    `Enter ${code} on the sign-in page. It works once, for 10 minutes.`,
    `If the page asks for the long code, it is ${longCode.match(/.{4}/g).join(' ')}.`,
    'If you did not ask to sign in, ignore this message.',
  ].join('\n');
  await countingCode(platform, { email, network }, () =>
    mail.send({ to: email, subject: `Your Meter Tracker sign-in code is ${code}`, text }),
  );
  const [codeHash, longCodeHash] = [code, longCode].map((one) => cipher.hash('code', one));
  const expiresAt = new Date(Date.parse(now()) + CODE_MS);
  await db.service.query(sql`
    insert into sign_in_codes (email_hash, challenge, code_hash, long_code_hash, expires_at)
    values (${cipher.hash('email', email)}, ${codeChallenge}, ${codeHash}, ${longCodeHash}, ${expiresAt})
    on conflict (email_hash, challenge) do update set code_hash = excluded.code_hash,
      long_code_hash = excluded.long_code_hash, wrong_guesses = 0, expires_at = excluded.expires_at`);
}

/** Refuses unless the code is right. A wrong guess is counted; `spend` uses a right one up. */
export async function checkCode(platform, { email, code, codeChallenge, network }, { spend }) {
  const { db, cipher, now } = platform;
  const matches = await db.service.transaction(async (tx) => {
    const guesses = code.length !== LONG_CODE_DIGITS && (await guessesLeft(platform, tx, { email, network }));
    if (guesses && !guesses.any) throw new Refusal('long_code_needed');
    const isRight = sql`(${cipher.hash('code', code)} in (code_hash, long_code_hash))`;
    const [guess] = await tx.query(sql`
      update sign_in_codes set wrong_guesses =
        case when not ${isRight} then wrong_guesses + 1 when ${spend} then ${WRONG_GUESSES_PER_CODE} else wrong_guesses end
      where email_hash = ${cipher.hash('email', email)} and challenge = ${codeChallenge}
        and expires_at > ${now()} and wrong_guesses < ${WRONG_GUESSES_PER_CODE}
      returning ${isRight} as matches`);
    if (guesses && guess && !guess.matches) await guesses.add();
    return guess?.matches;
  });
  if (!matches) throw new Refusal('wrong_code');
}
