import { useCallback, useState } from 'react';

/** A list's select mode. `ids` is undefined while it is off. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const start = useCallback((chosen: readonly string[] = []) => setIds(new Set(chosen)), []);
  const stop = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );
  return { ids, start, stop, toggle };
}
