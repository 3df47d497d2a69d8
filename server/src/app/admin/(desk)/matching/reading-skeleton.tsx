import type { ReactNode } from 'react';

export function ReadingSkeleton({ label }: { label: string }): ReactNode {
  return (
    <div role="status" className="flex flex-col gap-4">
      <p className="text-sm text-muted">{label}</p>
      <div className="h-28 rounded-card bg-raised motion-safe:animate-pulse" />
      <div className="h-72 rounded-card bg-raised motion-safe:animate-pulse" />
    </div>
  );
}
