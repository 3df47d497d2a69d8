import type { Presentation } from '@miradouro/domain/figures/presentation';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button';
import { useWords } from '../../lib/i18n/language';
import { useReportSheet } from '../export/use-report-sheet';
import { ShareSheet } from './share-sheet';
import { words } from './words';

export function ShareButton({ presentation }: { presentation: Presentation }): ReactNode {
  const { report, open, close } = useReportSheet(presentation);
  const [indicator] = presentation.indicators;
  return (
    <>
      <IconButton icon="share-variant" label={useWords(words).title} onPress={open} />
      {report && indicator && <ShareSheet report={report} indicator={indicator} onClose={close} />}
    </>
  );
}
