'use client';

import { CloudAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { shellWords } from '../../components/shell/words';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { useWords } from '../../components/viewer';

export default function PageFailure(): ReactNode {
  const words = useWords(shellWords);
  return (
    <div role="alert">
      <title>{words.failed}</title>
      <EmptyState icon={CloudAlert} title={words.failed} hint={words.failedHint}>
        <Button variant="primary" onClick={() => window.location.reload()}>
          {words.retry}
        </Button>
      </EmptyState>
    </div>
  );
}
