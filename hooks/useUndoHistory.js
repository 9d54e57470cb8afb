import { useCallback, useState } from 'react';

/** A JSON `value` whose changes can be undone. `record` ignores a value that equals the current. */
export function useUndoHistory(initialValue) {
  const [values, setValues] = useState([initialValue]);

  const record = useCallback((value) => {
    setValues((previous) =>
      JSON.stringify(value) === JSON.stringify(previous.at(-1)) ? previous : [...previous, value]
    );
  }, []);
  const undo = useCallback(() => {
    setValues((previous) => (previous.length > 1 ? previous.slice(0, -1) : previous));
  }, []);

  return { value: values.at(-1), canUndo: values.length > 1, record, undo };
}
