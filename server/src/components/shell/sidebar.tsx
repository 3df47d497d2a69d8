'use client';

import { Menu, X } from 'lucide-react';
import { usePathname } from 'next/navigation';
import { useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { Link } from '../ui/link';
import { useViewer, useWords } from '../viewer';
import { commonWords } from '../words';
import { Brand } from './brand';
import {
  SECTION_GROUPS,
  SECTIONS,
  sectionWords,
  type Section,
  type SectionEntry,
} from './sections';
import { shellWords } from './words';

const ENTRIES = Object.entries(SECTIONS) as [Section, SectionEntry][];

/** A column beside the page, or on a narrow screen a bar that unfolds. `children` is its foot. */
export function Sidebar({ children }: { children: ReactNode }): ReactNode {
  const [words, names, common] = [
    useWords(shellWords),
    useWords(sectionWords),
    useWords(commonWords),
  ];
  const { canPublish } = useViewer();
  const currentHref = usePathname().split('/').slice(0, 3).join('/');
  const [open, setOpen] = useState(false);
  const entries = ENTRIES.filter(([, entry]) => canPublish || !entry.publishersOnly);

  return (
    <header className="flex shrink-0 flex-col border-b border-hairline bg-card lg:sticky lg:top-0 lg:h-dvh lg:w-[16.5rem] lg:overflow-y-auto lg:border-r lg:border-b-0">
      <div className="flex items-center justify-between gap-2 px-4 py-3 lg:px-5 lg:pt-5">
        <Brand caption={common.desk} />
        <Button
          aria-label={words.menu}
          aria-expanded={open}
          className="px-0 lg:hidden"
          onClick={() => setOpen(!open)}
        >
          {open ? <X /> : <Menu />}
        </Button>
      </div>
      <div
        className={`flex-1 flex-col gap-4 p-3 lg:flex ${open ? 'flex' : 'hidden'}`}
        onClick={() => setOpen(false)}
      >
        <nav aria-label={words.menu} className="flex flex-1 flex-col gap-3">
          {SECTION_GROUPS.map((group) => (
            <div key={group}>
              <p className="eyebrow px-3 pb-1">{words.groups[group]}</p>
              <ul>
                {entries
                  .filter(([, entry]) => entry.group === group)
                  .map(([section, { href, icon: Icon }]) => (
                    <li key={section}>
                      <Link
                        href={href}
                        aria-current={href === currentHref ? 'page' : undefined}
                        className="flex min-h-11 items-center gap-3 rounded-icon-tile px-3 text-sm font-medium hover:bg-raised/50 aria-[current]:bg-raised aria-[current]:font-semibold aria-[current]:text-accent lg:pointer-fine:min-h-9"
                      >
                        <Icon className="size-4.5 shrink-0" />
                        {names[section]}
                      </Link>
                    </li>
                  ))}
              </ul>
            </div>
          ))}
        </nav>
        {children}
      </div>
    </header>
  );
}
