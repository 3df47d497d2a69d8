import { CircleAlert, Info } from 'lucide-react';
import type { ReactNode } from 'react';

interface NoticeProps {
  /** A problem is also read out by screen readers as it appears. */
  problem?: boolean;
  children: ReactNode;
}

export function Notice({ problem, children }: NoticeProps): ReactNode {
  const Icon = problem ? CircleAlert : Info;
  return (
    <div
      role={problem ? 'alert' : undefined}
      className="flex gap-3 rounded-card bg-raised px-4 py-3 text-sm"
    >
      <Icon className={`mt-px size-4.5 shrink-0 ${problem ? 'text-failed' : 'text-accent'}`} />
      <div className="flex min-w-0 flex-col gap-1">{children}</div>
    </div>
  );
}
