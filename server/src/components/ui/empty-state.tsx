import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile } from './rows';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <div className="flex flex-col items-center gap-3 px-4 py-9 text-center">
      <IconTile>
        <Icon />
      </IconTile>
      <div className="max-w-md">
        <p className="font-semibold">{title}</p>
        <p className="mt-0.5 text-sm text-muted">{hint}</p>
      </div>
      {children}
    </div>
  );
}
