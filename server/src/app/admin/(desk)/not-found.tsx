'use client';

import type { ReactNode } from 'react';
import { shellWords } from '../../../components/shell/words';
import { Button } from '../../../components/ui/button';
import { Link } from '../../../components/ui/link';
import { Page } from '../../../components/ui/page';
import { useWords } from '../../../components/viewer';

export default function MissingPage(): ReactNode {
  const words = useWords(shellWords);
  return (
    <Page title={words.missing} intro={words.missingHint}>
      <Button asChild variant="primary" className="self-start">
        <Link href="/admin">{words.toOverview}</Link>
      </Button>
    </Page>
  );
}
