import { randomInt } from 'node:crypto';
import { MINUTE, Refusal } from '#rules';
import { countingCode, guessesLeft, WRONG_GUESSES_PER_CODE } from './tries.js';

const CODE_MS = 10 * MINUTE;
const CODE_DIGITS = 8;
const LONG_CODE_DIGITS = 20;

const SAVE = `
  insert into sign_in_codes (email_hash, challenge, code_hash, long_code_hash, expires_at) values ($1, $2, $3, $4, $5)
  on conflict (email_hash, challenge) do update set code_hash = $3, long_code_hash = $4, wrong_guesses = 0, expires_at = $5`;

const GUESS = `
  update sign_in_codes
  set wrong_guesses = case when $3 not in (code_hash, long_code_hash) then wrong_guesses + 1 when $6 then $5 else wrong_guesses end
  where email_hash = $1 and challenge = $2 and expires_at > $4 and wrong_guesses < $5
  returning $3 in (code_hash, long_code_hash) as matches`;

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
  const hashes = [code, longCode].map((one) => cipher.hash('code', one));
  await db.service.query(SAVE, [
    cipher.hash('email', email),
    codeChallenge,
    ...hashes,
    new Date(Date.parse(now()) + CODE_MS),
  ]);
}

/** Refuses unless the code is right. A wrong guess is counted; `spend` uses a right one up. */
export async function checkCode(platform, { email, code, codeChallenge, network }, { spend }) {
  const { db, cipher, now } = platform;
  const matches = await db.service.transaction(async (tx) => {
    const guesses = code.length !== LONG_CODE_DIGITS && (await guessesLeft(platform, tx, { email, network }));
    if (guesses && !guesses.any) throw new Refusal('long_code_needed');
    const values = [cipher.hash('email', email), codeChallenge, cipher.hash('code', code), now()];
    const [guess] = await tx.query(GUESS, [...values, WRONG_GUESSES_PER_CODE, spend]);
    if (guesses && guess && !guess.matches) await guesses.add();
    return guess?.matches;
  });
  if (!matches) throw new Refusal('wrong_code');
}
