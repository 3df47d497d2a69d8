import { startTransition, useEffect, useState } from 'react';

const BATCH = 60;

/**
 * The first few items at once, then the rest in batches between frames. Unlike a virtualised list
 * it ends with every item mounted, so a screen reader can count and reach them all.
 */
export function useGradually<Item>(items: readonly Item[], atOnce: number): readonly Item[] {
  const [progress, setProgress] = useState({ items, count: atOnce });
  const count = progress.items === items ? progress.count : atOnce;
  useEffect(() => {
    if (count >= items.length) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setProgress({ items, count: count + BATCH })),
    );
    return () => cancelAnimationFrame(frame);
  }, [count, items]);
  return items.slice(0, count);
}
