import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from './link';

interface StatTileProps {
  icon: LucideIcon;
  value: string;
  label: string;
  /** The text colour class of the icon and the top edge. */
  tint: string;
  href?: string;
}

export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <ul className="grid grid-cols-[repeat(auto-fit,minmax(min(8.5rem,100%),1fr))] gap-3">
      {children}
    </ul>
  );
}

export function StatTile({ icon: Icon, value, label, tint, href }: StatTileProps): ReactNode {
  const content = (
    <>
      <Icon className="mb-2 size-4.5" />
      <span className="block text-2xl font-light sm:text-4xl text-text tabular-nums">
        {value}
      </span>{' '}
      <span className="block text-sm text-muted">{label}</span>
    </>
  );
  return (
    <li
      className={`grid rounded-tile border border-t-2 border-hairline border-t-current bg-card ${tint}`}
    >
      {href ? (
        <Link href={href} className="rounded-tile p-4 hover:bg-raised/50">
          {content}
        </Link>
      ) : (
        <div className="p-4">{content}</div>
      )}
    </li>
  );
}
