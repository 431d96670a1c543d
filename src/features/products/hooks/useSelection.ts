import { useCallback, useState } from "react";

export const COMPARE_COUNT = { min: 2, max: 3 };

/** The products picked for comparison. */
export function useSelection() {
  const [ids, setIds] = useState<string[]>([]);
  const toggle = useCallback((id: string) => {
    setIds((current) =>
      current.includes(id)
        ? current.filter((other) => other !== id)
        : [...current, id].slice(0, COMPARE_COUNT.max),
    );
  }, []);
  return { ids, toggle, clear: () => setIds([]), isFull: ids.length === COMPARE_COUNT.max };
}
