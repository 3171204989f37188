import { useCallback, useState } from 'react';

/** Ticking rows of a list. `ids` is a Set, or null outside selection mode. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const toggle = useCallback(
    ({ id }) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );
  const start = useCallback(() => setIds(new Set()), []);
  return { ids, start, toggle, set: (next) => setIds(new Set(next)), stop: () => setIds(null) };
}
