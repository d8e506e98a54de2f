import { useLayoutEffect, useRef, useState } from 'react';
import { useTask } from './useTask';

/**
 * A form over `initial` values. Only the fields that the user has changed are held here, so a live update can
 * fill the others without disturbing them. A refusal, ours or the server's, keeps what was typed, and so does a
 * save for whatever was typed while it ran.
 */
export function useForm(initial, onEdit) {
  const [edits, setEdits] = useState({});
  const [mended, setMended] = useState({});
  const task = useTask();
  const values = { ...initial, ...edits };
  const changes = Object.fromEntries(Object.entries(edits).filter(([name, value]) => value !== initial[name]));
  const current = useRef(null);
  const sent = useRef(null);
  useLayoutEffect(() => {
    current.current = { initial, values };
  });

  const errors = task.error?.details?.fields ?? {};
  const errorOf = (name) => (mended[name] ? undefined : errors[name]);
  const fieldsAtFault = Object.keys(errors).filter((name) => name in values);
  // An error is about what was submitted, and goes once that has been changed.
  const isAnswered = fieldsAtFault.length ? !fieldsAtFault.some(errorOf) : Object.keys(mended).length > 0;
  const error = isAnswered ? null : task.error;

  function set(change) {
    current.current = { ...current.current, values: { ...current.current.values, ...change } };
    setEdits((before) => ({ ...before, ...change }));
    setMended((before) => ({ ...before, ...Object.fromEntries(Object.keys(change).map((name) => [name, true])) }));
    onEdit?.(current.current.values);
  }

  /** Drops the user's changes to some fields, or to all. */
  function forget(names = Object.keys(edits)) {
    const without = (all) => Object.fromEntries(Object.entries(all).filter(([name]) => !names.includes(name)));
    current.current = {
      ...current.current,
      values: { ...current.current.initial, ...without(current.current.values) },
    };
    setEdits(without);
    task.reset();
  }

  return {
    values,
    /** The values as they are now, for work that has had to wait. */
    latest: () => current.current.values,
    /** The same, noted as the ones that are being saved. */
    take: () => (sent.current = current.current.values),
    set,
    forget,
    errorOf,
    busy: task.busy,
    error,
    changes,
    isEdited: Object.keys(changes).length > 0,
    /** What went wrong, when no field shows it. */
    problem: fieldsAtFault.length ? null : error,
    field: (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }), error: errorOf(name) }),

    async submit(work) {
      sent.current = values;
      const succeeded = await task.run(work);
      const isUnsaved = ([name, value]) => value !== sent.current[name] && value !== current.current.initial[name];
      setMended({});
      if (succeeded) setEdits((before) => Object.fromEntries(Object.entries(before).filter(isUnsaved)));
      return succeeded;
    },
  };
}
