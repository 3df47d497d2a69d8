import type { ReactNode } from 'react';

const DOTS = {
  neutral: 'bg-muted',
  waiting: 'bg-accent',
  planned: 'bg-series-2',
  good: 'bg-synced',
  bad: 'bg-failed',
};

export type Tone = keyof typeof DOTS;

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span className="inline-flex items-center gap-1.5 rounded-sheet bg-raised px-2.5 py-1 text-xs font-medium text-text">
      <span className={`size-2 shrink-0 rounded-full ${DOTS[tone]}`} />
      {children}
    </span>
  );
}
