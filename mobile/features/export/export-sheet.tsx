import { viewLine, type Report } from '@miradouro/domain/export/report';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import type { IconName } from '../../components/icon';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useOnline } from '../../lib/sync/hooks';
import { useRecordUsage } from '../usage/use-record-usage';
import { FailureNote } from './failure-note';
import { EXPORT_FORMATS, exportReport, type ExportFormat } from './formats';
import { words } from './words';

const ICONS: Record<ExportFormat, IconName> = {
  CSV: 'file-delimited',
  Excel: 'file-excel',
  PDF: 'file-pdf-box',
  JSON: 'code-json',
};

export function ExportSheet({
  report,
  onClose,
}: {
  report: Report;
  onClose: () => void;
}): ReactNode {
  const say = useWords(words);
  const online = useOnline();
  const recordUsage = useRecordUsage();
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (format: ExportFormat) => exportReport(report, format),
    onSuccess: () => {
      for (const { id } of report.presentation.indicators) void recordUsage(id, 'export');
      onClose();
    },
  });
  return (
    <Sheet visible title={say.export} onClose={onClose}>
      <Text variant="small" tone="muted">
        {viewLine(report.presentation)}
      </Text>
      {!online && <Text variant="small">{say.excelOffline}</Text>}
      <Card flush>
        {EXPORT_FORMATS.map((format) => (
          <Row
            key={format}
            icon={ICONS[format]}
            title={format}
            detail={isPending && variables === format ? say.preparing : say.details[format]}
            disabled={format === 'Excel' && !online}
            onPress={() => isPending || mutate(format)}
          />
        ))}
      </Card>
      {isError && <FailureNote />}
    </Sheet>
  );
}
