'use client';

import NextLink, { useLinkStatus } from 'next/link';
import type { ComponentProps, ReactNode } from 'react';
import { mayDiscard } from '../form/unsaved';
import { useWords } from '../viewer';
import { commonWords } from '../words';

function NavigationMark(): ReactNode {
  return useLinkStatus().pending && <span hidden data-navigating />;
}

/** Always opens fresh data. While that is slow to arrive, the frame shows its skeleton. */
export function Link({ children, ...props }: ComponentProps<typeof NextLink>): ReactNode {
  const words = useWords(commonWords);
  return (
    <NextLink
      prefetch={false}
      onNavigate={(event) => {
        if (!mayDiscard(document, words.discard)) event.preventDefault();
      }}
      {...props}
    >
      {children}
      <NavigationMark />
    </NextLink>
  );
}
