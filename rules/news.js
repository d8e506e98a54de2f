import { DETAIL_PARTS } from './jobs.js';
import { FAILURE_REASONS, plural } from './vocabulary.js';

const [UTILITY, SUPERVISOR, INSTALLER] = ['The utility', 'Your supervisor', 'An installer'];

const failure = ({ reason }) => (reason === 'other' ? 'visit failed' : FAILURE_REASONS[reason].label.toLowerCase());
const verdict = (word) => (story) => `${story.otherInstaller ? `${story.otherInstaller}’s ` : ''}installation ${word}`;

function edit({ changes }) {
  const parts = Object.values(DETAIL_PARTS).filter(({ fields }) => fields.some((field) => field in changes));
  return `new details (${parts.map(({ label }) => label.toLowerCase()).join(', ')})`;
}

/**
 * Each piece of news.
 *
 *   type  its notification's type
 *   done  what it says of any meter
 *   by    who did it, for a reader who may not see their name
 *   one   what it says in place of `done`, of one meter whose story the reader may see
 */
export const NEWS = {
  allocated: { type: 'allocated', done: 'allocated to your company', by: UTILITY },
  assigned: { type: 'assigned', done: 'assigned to you', by: SUPERVISOR },
  reassigned: { type: 'reassigned', done: 'reassigned to you', by: SUPERVISOR },
  lost: { type: 'reassigned', done: 'reassigned to another installer', by: SUPERVISOR },
  installed: { type: 'installed', done: 'installed', by: INSTALLER },
  failed: { type: 'failed', done: 'reported as a failed installation', by: INSTALLER, one: failure },
  verified: { type: 'verified', done: 'verified', by: UTILITY, one: verdict('verified') },
  rejected: { type: 'rejected', done: 'rejected', by: UTILITY, one: verdict('rejected') },
  recalled: { type: 'corrected', done: 'recalled', by: UTILITY },
  withdrawn: { type: 'corrected', done: 'withdrawn', by: UTILITY },
  removed: { type: 'corrected', done: 'taken off your list', by: 'The office' },
  swapped: {
    type: 'corrected',
    done: 'put on your list by a change of meter',
    by: SUPERVISOR,
    one: ({ otherSerial }) => `meter changed from ${otherSerial}`,
  },
  edited: { type: 'edited', done: 'given new details', by: SUPERVISOR, one: edit },
};

export const NOTIFICATION_TYPES = [...new Set(Object.values(NEWS).map(({ type }) => type))];

/** Names no person, place or reason, so it may be stored unsealed and shown on a locked phone. */
export const plainNews = (news, serials) =>
  `${serials.length === 1 ? `Meter ${serials[0]} was` : `${serials.length} meters were`} ${NEWS[news].done}.`;

/**
 * Who, what, where and why. `story` is the event or edit of the first of `count` meters, with its `customer`, and the
 * `otherInstaller` whose work it was, unless that is the reader.
 */
export function newsInWords(news, count, story) {
  const { done, by, one } = NEWS[news];
  const what = count > 1 ? `${plural(count, 'meter')} ${done}` : (one?.(story) ?? `meter ${done}`);
  const address = story.customer?.address;
  const where = address ? `, ${address}${count > 1 ? ` and ${count - 1} more` : ''}` : '';
  const why = [news !== 'failed' && story.reason, story.note].filter(Boolean).join(' ');
  return `${story.byName ?? by}: ${what}${where}${why && ` — “${why}”`}`;
}

const EXCEPTIONS = {
  installer: ['assigned', 'reassigned', 'edited', 'corrected', 'rejected'],
  map_user: ['failed', 'rejected', 'corrected'],
  staff: ['failed', 'corrected'],
};

/** Whether a notification is worth a toast over whatever its reader is doing. */
export const interrupts = (role, { type }) => EXCEPTIONS[role].includes(type);

export const SUCCESSES = ['installed', 'verified'];
/** This many successes in a row fold into one line. */
export const SHORTEST_RUN = 3;

export const runInWords = (counts) =>
  SUCCESSES.filter((type) => counts[type])
    .map((type) => `${counts[type].toLocaleString('en')} ${type}`)
    .join(', ');
