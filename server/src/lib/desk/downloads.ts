import { utils, write } from '@e965/xlsx';
import { writeCsv } from '@miradouro/domain/export/csv';
import type { GridCell } from '@miradouro/domain/export/figure-grid';
import { shiftPeriod } from '@miradouro/domain/figures/period';
import { textOf, unitOf, type Language } from '@miradouro/domain/language';
import Big from 'big.js';
import { pool } from '../db/pool';
import { instantFault, toInstant, wallTime } from '../publishing/instant';
import { loadStructure, type Structure } from '../publishing/structure';
import { TABLE_COLUMNS, type Column, type TableName } from '../readers/tables/layouts';

// The tables that import reads, written from what is published.

type Rows<Table extends TableName> = Partial<Record<Column<Table>, GridCell>>[];
type ItemTable = Exclude<TableName, 'observations'>;

// Other requests get their turn between two batches.
const INDICATORS_PER_BATCH = 100;

/** Local time, unless that would lose seconds or name two instants. */
function timeCell(instant: string, timeZone: string): string {
  const local = wallTime(instant, timeZone);
  return !instantFault(local, timeZone) && toInstant(local, timeZone, '') === instant
    ? local
    : instant;
}

/** As text, a negative value would get the apostrophe of a formula. It stays so only to keep digits. */
function valueCell(value: string | null): GridCell {
  return value?.startsWith('-') && new Big(value).eq(Number(value)) ? Number(value) : value;
}

const ITEM_ROWS: { [Table in ItemTable]: (structure: Structure) => Rows<Table> } = {
  themes: ({ themes, subthemes }) =>
    [...themes.values()].flatMap(({ id, namePt, nameEn, icon }) => {
      const theme = { theme: id, theme_pt: namePt, theme_en: nameEn, icon };
      const rows = [...subthemes.values()]
        .filter(({ themeId }) => themeId === id)
        .map((it) => ({
          ...theme,
          subtheme: it.code,
          subtheme_pt: it.namePt,
          subtheme_en: it.nameEn,
        }));
      return rows.length > 0 ? rows : [theme];
    }),
  indicators: ({ indicators }) =>
    [...indicators.values()].map((it) => ({
      code: it.id,
      theme: it.themeId,
      subtheme: it.subthemeCode,
      name_pt: it.namePt,
      name_en: it.nameEn,
      definition_pt: it.definitionPt,
      definition_en: it.definitionEn,
      unit_pt: it.unit,
      unit_en: it.unitEn,
      periodicity: it.periodicity,
      decimals: it.decimals,
      source: it.source,
    })),
  publications: ({ publications, timeZone }) =>
    [...publications.values()].map((it) => ({
      id: it.id,
      title_pt: it.titlePt,
      title_en: it.titleEn,
      theme: it.themeId,
      published_at: timeCell(it.publishedAt, timeZone),
      url: it.url,
    })),
  releases: ({ releases, timeZone }) =>
    [...releases.values()].map((it) => ({
      id: it.id,
      title_pt: it.titlePt,
      title_en: it.titleEn,
      theme: it.themeId,
      scheduled_at: timeCell(it.scheduledAt, timeZone),
      state: it.state,
      indicators: it.indicatorIds.join(' '),
    })),
};

export function emptyTableCsv(table: TableName): string {
  return writeCsv([[...TABLE_COLUMNS[table]]]);
}

export async function observationsCsv(indicatorIds: string[]): Promise<string> {
  let csv = emptyTableCsv('observations');
  for (let start = 0; start < indicatorIds.length; start += INDICATORS_PER_BATCH) {
    const { rows } = await pool().query<[string, string, string | null, string, string | null]>({
      text: `select indicator_id, period, value, status, case when series_break then 'true' end
        from unnest($1::text[]) with ordinality wanted (id, place)
        join observations on indicator_id = id order by place, period`,
      values: [indicatorIds.slice(start, start + INDICATORS_PER_BATCH)],
      rowMode: 'array',
    });
    const cells = rows.map(([code, period, value, ...rest]) => [
      code,
      period,
      valueCell(value),
      ...rest,
    ]);
    // Only the header keeps its byte order mark.
    csv += writeCsv(cells).trimStart();
  }
  return csv;
}

/** A table as it is published, whole or for one theme. */
export async function currentTableCsv(table: TableName, themeId?: string): Promise<string> {
  const structure = await loadStructure(pool());
  const all: Rows<TableName> =
    ITEM_ROWS[table === 'observations' ? 'indicators' : table](structure);
  const rows = all.filter(({ theme }) => !themeId || theme === themeId);
  if (table === 'observations') return observationsCsv(rows.map(({ code }) => String(code)));
  const columns = [...TABLE_COLUMNS[table]];
  return writeCsv([columns, ...rows.map((row) => columns.map((column) => row[column] ?? null))]);
}

type TemplateRow = Record<
  'id' | 'namePt' | 'nameEn' | 'unit' | 'unitEn' | 'period' | 'status',
  string
>;

/** An Excel sheet with a row for the next period of each indicator of a release. */
export async function releaseTemplate(releaseId: string, language: Language): Promise<ArrayBuffer> {
  const { rows } = await pool().query<TemplateRow>(
    `select id, name_pt as "namePt", name_en as "nameEn", unit_pt as unit, unit_en as "unitEn",
       headline ->> 'latestPeriod' as period, headline ->> 'latestStatus' as status
     from indicators join release_indicators on indicator_id = id
     where release_id = $1 and retired_at is null order by position`,
    [releaseId],
  );
  const sheet = utils.aoa_to_sheet([
    [...TABLE_COLUMNS.observations, 'unit', 'name'],
    ...rows.map((row) => [
      row.id,
      row.period && shiftPeriod(row.period, 1),
      null,
      row.status,
      null,
      unitOf(row, language),
      textOf(row, 'name', language),
    ]),
  ]);
  sheet['!cols'] = [34, 10, 14, 13, 7, 18, 70].map((wch) => ({ wch }));
  return write(utils.book_new(sheet, 'observations'), { type: 'array', bookType: 'xlsx' });
}
