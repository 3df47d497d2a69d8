import type { Language } from '@miradouro/domain/language';
import { Download, Eraser } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../../../../components/ui/button';
import { Link } from '../../../../../components/ui/link';
import { valueWords } from './words';

/** The ways from an indicator's page to its figures. */
export function FigureLinks({
  indicatorId,
  language,
}: {
  indicatorId: string;
  language: Language;
}): ReactNode {
  const words = valueWords[language];
  return (
    <>
      <Button asChild variant="primary">
        <Link href={`/admin/drafts/values?correct=${indicatorId}`}>
          <Eraser />
          {words.correct}
        </Link>
      </Button>
      <Button asChild>
        <a href={`/admin/drafts/download?indicator=${indicatorId}`} download>
          <Download />
          {words.download}
        </a>
      </Button>
    </>
  );
}
