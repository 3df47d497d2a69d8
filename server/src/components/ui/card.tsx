import type { LucideIcon } from 'lucide-react';
import { useId, type ReactNode } from 'react';

interface CardProps {
  title?: string;
  icon?: LucideIcon;
  /** A pill, link or button at the end of the title row. */
  aside?: ReactNode;
  /** Lists and tables reach the card's edges. Anything else wants padding. */
  padded?: boolean;
  children: ReactNode;
}

export function Card({ title, icon: Icon, aside, padded, children }: CardProps): ReactNode {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title && titleId}
      className="min-w-0 overflow-hidden rounded-card border border-hairline bg-card"
    >
      {title && (
        <div className="flex min-h-14 flex-wrap items-center gap-x-2.5 border-b border-hairline px-4 py-1.5">
          {Icon && <Icon className="size-4.5 shrink-0 text-accent" />}
          <h2 id={titleId} className="mr-auto font-semibold">
            {title}
          </h2>
          {aside}
        </div>
      )}
      {padded ? <div className="flex flex-col gap-4 p-4">{children}</div> : children}
    </section>
  );
}
