import type { Presentation } from '@miradouro/domain/figures/presentation';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { useWords } from '../../lib/i18n/language';
import { ExportSheet } from './export-sheet';
import { useReportSheet } from './use-report-sheet';
import { words } from './words';

export function ExportButton({ presentation }: { presentation: Presentation }): ReactNode {
  const { report, open, close } = useReportSheet(presentation);
  return (
    <>
      <Button icon="tray-arrow-up" label={useWords(words).export} onPress={open} />
      {report && <ExportSheet report={report} onClose={close} />}
    </>
  );
}
