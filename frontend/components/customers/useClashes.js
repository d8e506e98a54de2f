import { useState } from 'react';
import { DETAIL_PARTS } from '@rules';

const PARTS = Object.keys(DETAIL_PARTS);
const stampOf = (part, values) => JSON.stringify(DETAIL_PARTS[part].fields.map((field) => values[field]));
const stampsOf = (values) => Object.fromEntries(PARTS.map((part) => [part, stampOf(part, values)]));

/**
 * The parts of a details form that somebody else has saved since this user began to change them. `saved` are the
 * fields as the server has them, and `edits` say who changed what.
 */
export function useClashes(form, saved, edits = []) {
  // For each part, what was saved when this user last had no change of their own in it.
  const [bases, setBases] = useState(() => stampsOf(saved));
  const touches = (part, changes) => DETAIL_PARTS[part].fields.some((field) => field in changes);
  const moved = PARTS.filter((part) => bases[part] !== stampOf(part, saved));
  const accept = (part) => setBases((before) => ({ ...before, [part]: stampOf(part, saved) }));
  for (const part of moved) if (!touches(part, form.changes)) accept(part);

  return {
    /** Each is `{ part, stamp, edit }`. The stamp changes if the part is saved yet again. */
    list: moved
      .filter((part) => touches(part, form.changes))
      .map((part) => ({
        part,
        stamp: `${part} ${stampOf(part, saved)}`,
        edit: edits.findLast(({ changes }) => touches(part, changes)),
      })),
    keepMine: accept,
    takeTheirs: (part) => form.forget([...DETAIL_PARTS[part].fields, ...(part === 'place' ? ['pinAddress'] : [])]),
    /** The user's own save is no clash with what they typed while it ran. */
    ownSave: (fields) => setBases(stampsOf(fields)),
  };
}
