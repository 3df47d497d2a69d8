import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from './link';

export function IconTile({ children }: { children: ReactNode }): ReactNode {
  return (
    <span className="grid size-9 shrink-0 place-items-center rounded-icon-tile bg-raised text-accent [&_svg]:size-5">
      {children}
    </span>
  );
}

export function Rows({ children }: { children: ReactNode }): ReactNode {
  return <ul className="divide-y divide-hairline">{children}</ul>;
}

interface RowProps {
  title: string;
  detail?: ReactNode;
  leading?: ReactNode;
  /** Makes the whole row a link. */
  href?: string;
  /** Pills, figures or buttons at the row's end. */
  children?: ReactNode;
}

export function Row({ title, detail, leading, href, children }: RowProps): ReactNode {
  return (
    <li
      className={`relative flex items-center gap-3 px-4 py-3 cramped:flex-col cramped:items-stretch ${href ? 'hover:bg-raised/50' : ''}`}
    >
      {leading}
      <div className="flex min-w-0 flex-1 flex-wrap items-center gap-x-4 gap-y-2">
        <div className="min-w-0 flex-1 basis-48">
          <p className="font-semibold">
            {href ? (
              <Link href={href} className="after:absolute after:inset-0">
                {title}
              </Link>
            ) : (
              title
            )}
          </p>
          {detail && <div className="text-sm text-muted">{detail}</div>}
        </div>
        <div className="flex max-w-full flex-wrap items-center gap-2 empty:hidden [&_:is(a,button)]:relative">
          {children}
        </div>
      </div>
      {href && <ChevronRight className="size-4 shrink-0 text-muted cramped:hidden" />}
    </li>
  );
}
