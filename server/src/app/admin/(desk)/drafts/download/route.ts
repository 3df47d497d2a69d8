import { CODE_PATTERN } from '@miradouro/domain/api/fields';
import { CSV_TYPE } from '@miradouro/domain/export/csv';
import {
  currentTableCsv,
  emptyTableCsv,
  observationsCsv,
  releaseTemplate,
} from '../../../../../lib/desk/downloads';
import { TABLE_NAMES } from '../../../../../lib/readers/tables/layouts';
import { staffRoute } from '../../../../../lib/staff/guard';

const TYPES = {
  csv: `${CSV_TYPE}; charset=utf-8`,
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function attachment(name: string, extension: keyof typeof TYPES, body: BodyInit): Response {
  const disposition = `attachment; filename="${name}.${extension}"`;
  return new Response(body, {
    headers: { 'Content-Type': TYPES[extension], 'Content-Disposition': disposition },
  });
}

export const GET = staffRoute('editor', async ({ language }, { query }) => {
  const { release, indicator, themeId } = query;
  const table = TABLE_NAMES.find((name) => name === (query.table ?? 'observations'));
  if (!table || [release, indicator, themeId].some((code) => code && !CODE_PATTERN.test(code))) {
    return new Response(null, { status: 404 });
  }
  if (release) return attachment(release, 'xlsx', await releaseTemplate(release, language));
  if (indicator) return attachment(indicator, 'csv', await observationsCsv([indicator]));
  if (query.empty) return attachment(`${table}-template`, 'csv', emptyTableCsv(table));
  return attachment(
    themeId ? `${table}-${themeId}` : table,
    'csv',
    await currentTableCsv(table, themeId),
  );
});
