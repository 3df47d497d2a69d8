'use client';

import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { SECTIONS, sectionWords, type Section } from '../shell/sections';
import { useViewer, useWords } from '../viewer';
import { commonWords } from '../words';
import { Link } from './link';
import { Notice } from './notice';

interface PageProps {
  title: string;
  intro?: ReactNode;
  /** The section that a detail page leads back to. */
  back?: Section;
  actions?: ReactNode;
  /** Tells an editor why this page's forms are closed to them. */
  needsPublisher?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  intro,
  back,
  actions,
  needsPublisher,
  children,
}: PageProps): ReactNode {
  const words = useWords(commonWords);
  const sections = useWords(sectionWords);
  const { canPublish } = useViewer();
  return (
    <div className="flex flex-col gap-4">
      <title>{`${title} · Miradouro`}</title>
      {back && (
        <Link
          href={SECTIONS[back].href}
          className="-mt-3 -mb-4 -ml-1 flex min-h-11 items-center gap-1 self-start text-sm text-muted hover:text-text"
        >
          <ChevronLeft className="size-4" />
          {sections[back]}
        </Link>
      )}
      <div className="mb-1 flex flex-wrap items-start gap-x-6 gap-y-3">
        <div className="min-w-0 flex-1 basis-80">
          <h1 className="font-serif text-2xl font-semibold sm:text-3xl cramped:text-xl">{title}</h1>
          {intro && <p className="mt-1 max-w-2xl text-sm text-muted">{intro}</p>}
        </div>
        {actions && <div className="flex max-w-full flex-wrap gap-2">{actions}</div>}
      </div>
      {needsPublisher && !canPublish && (
        <Notice>{`${words.publishersOnly} ${words.readOnly}`}</Notice>
      )}
      {children}
    </div>
  );
}
