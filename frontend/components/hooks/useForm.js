import { useState } from 'react';
import { useTask } from './useTask';

/**
 * A form over `initial` values. Only the fields that the user has changed are held here, so a live update can
 * fill the others without disturbing them. A refusal, ours or the server's, keeps what was typed.
 */
export function useForm(initial, onEdit) {
  const [edits, setEdits] = useState({});
  const [mended, setMended] = useState({});
  const task = useTask();
  const values = { ...initial, ...edits };
  const errors = task.error?.details?.fields ?? {};
  const errorOf = (name) => (mended[name] ? undefined : errors[name]);

  function set(change) {
    setEdits((current) => ({ ...current, ...change }));
    setMended((current) => ({ ...current, ...Object.fromEntries(Object.keys(change).map((name) => [name, true])) }));
    onEdit?.({ ...values, ...change });
  }

  return {
    values,
    set,
    errorOf,
    busy: task.busy,
    error: task.error,
    isEdited: Object.entries(edits).some(([name, value]) => value !== initial[name]),
    /** What went wrong, when no field shows it. */
    problem: Object.keys(errors).some((name) => name in values) ? null : task.error,
    field: (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }), error: errorOf(name) }),
    async submit(work) {
      setMended({});
      const succeeded = await task.run(work);
      if (succeeded) setEdits({});
      return succeeded;
    },
  };
}
