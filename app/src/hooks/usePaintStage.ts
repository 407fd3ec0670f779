import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 to `last`, one a paint, so a long page can mount in parts. */
export function usePaintStage(last: number): number {
  const [stage, setStage] = useState(0);
  useEffect(() => {
    if (stage >= last) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setStage(stage + 1)),
    );
    return () => cancelAnimationFrame(frame);
  }, [stage, last]);
  return stage;
}
