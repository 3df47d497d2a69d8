import { CSV_TYPE, reportCsv } from '@miradouro/domain/export/csv';
import { JSON_TYPE, reportJson } from '@miradouro/domain/export/json';
import { printedReport } from '@miradouro/domain/export/printed-report';
import { reportName, type Report } from '@miradouro/domain/export/report';
import { shareFile } from '../../platform/files';
import { sharePdf } from '../../platform/print';

export const EXPORT_FORMATS = ['CSV', 'Excel', 'PDF', 'JSON'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const EXCEL_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export async function exportReport(report: Report, format: ExportFormat): Promise<void> {
  const name = reportName(report);
  switch (format) {
    case 'CSV':
      return shareFile({
        name: `${name}.csv`,
        type: CSV_TYPE,
        content: reportCsv(report),
        encoding: 'utf8',
      });
    case 'JSON':
      return shareFile({
        name: `${name}.json`,
        type: JSON_TYPE,
        content: reportJson(report),
        encoding: 'utf8',
      });
    case 'PDF':
      return sharePdf({ name: `${name}.pdf`, html: printedReport(report) });
    case 'Excel': {
      // The library is large, so it loads only when it is wanted.
      const { reportWorkbook } = await import('./workbook');
      return shareFile({
        name: `${name}.xlsx`,
        type: EXCEL_TYPE,
        content: reportWorkbook(report),
        encoding: 'base64',
      });
    }
  }
}
