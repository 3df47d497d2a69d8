import type { ReactNode } from 'react';

/**
 * Covers the page while a link is slow to open. A `loading.tsx` would do the same, but React holds
 * one on screen for 300 ms, which is several times what a desk page takes.
 */
export function PageSkeleton({ label }: { label: string }): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label={label}
      className="invisible absolute inset-0 z-10 overflow-hidden bg-background p-[inherit] transition-[visibility] duration-0 group-has-data-navigating/frame:visible group-has-data-navigating/frame:delay-200"
    >
      <div className="flex flex-col gap-4 *:rounded-card *:bg-raised motion-safe:group-has-data-navigating/frame:animate-pulse">
        <div className="h-9 w-1/3" />
        <div className="h-4 w-1/2" />
        <div className="h-28" />
        <div className="h-72" />
      </div>
    </div>
  );
}
