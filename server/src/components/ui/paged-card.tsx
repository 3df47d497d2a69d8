'use client';

import { formatNumber } from '@miradouro/domain/figures/format';
import { SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import type { Paging } from '../../lib/desk/listing';
import { useViewer, useWords } from '../viewer';
import { commonWords } from '../words';
import { Button } from './button';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { Link } from './link';

interface PagedCardProps {
  paging: Paging;
  /** Shown when the list is empty with no filter in use. */
  empty: ReactNode;
  children: ReactNode;
}

export function PagedCard({ paging, empty, children }: PagedCardProps): ReactNode {
  const words = useWords(commonWords);
  const { language } = useViewer();
  const query = Object.fromEntries(useSearchParams());
  const { page, first, last, total } = paging;
  const count = (value: number): string => formatNumber(value, 0, language);
  const turn = (to: number, label: string): ReactNode => (
    <Button asChild>
      <Link href={{ query: { ...query, page: to } }}>{label}</Link>
    </Button>
  );
  const nothing = Object.values(query).some(Boolean) ? (
    <EmptyState icon={SearchX} title={words.noMatches} hint={words.noMatchesHint} />
  ) : (
    empty
  );
  return (
    <>
      <Card>{total === 0 ? nothing : children}</Card>
      <nav
        aria-label={words.pages}
        className={total === 0 ? 'sr-only' : 'flex flex-wrap items-center gap-2'}
      >
        <p role="status" className="mr-auto px-1 text-sm text-muted tabular-nums">
          {words.range(count(first), count(last), count(total))}
        </p>
        {page > 1 && turn(page - 1, words.previous)}
        {last < total && turn(page + 1, words.next)}
      </nav>
    </>
  );
}
