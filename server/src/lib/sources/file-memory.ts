import { foldText } from '@miradouro/domain/text';
import { pool, transaction } from '../db/pool';
import { isoInstant } from '../db/sql';
import { MONTHS } from '../readers/periods';
import type { SeriesReading } from '../readers/reading';
import type { Match, ReadChoices, Selection } from './choices';
import type { UnclearSheet } from './series-preview';

export interface FileMemory {
  id: number;
  fileName: string;
  usedAt: string;
  /** Untitled tables can share keys, so a memory of a file with another name may be the wrong one. */
  sameName: boolean;
  choices: Omit<ReadChoices, 'headerRows'>;
  matches: Match[];
}

/** "Turismo_março_2027 (1).xlsx" and "turismo-abril-2027.xlsx" have one stem. */
function stemOf(fileName: string): string {
  return (foldText(fileName).match(/\p{L}+/gu) ?? []).filter((word) => !MONTHS.has(word)).join(' ');
}

/** What staff last chose for a file with these series, preferring a file of this name. */
export async function recallFile(
  fileName: string,
  { series }: SeriesReading,
): Promise<FileMemory | undefined> {
  const { rows } = await pool().query<FileMemory>(
    `select id, file_name as "fileName", ${isoInstant('used_at')} as "usedAt",
       stem = $2 as "sameName", read_options as choices, matches
     from file_memories where id in (
       select id from file_memories, jsonb_to_recordset(matches) as match (key text)
       where key in (select json_array_elements_text($3)))
     order by file_name = $1 desc, stem = $2 desc, used_at desc limit 1`,
    [fileName, stemOf(fileName), JSON.stringify(series.map(({ key }) => key))],
  );
  return rows[0];
}

export async function recallHeaderRows(sheets: UnclearSheet[]): Promise<ReadChoices['headerRows']> {
  const { rows } = await pool().query<ReadChoices['headerRows'][number]>(
    `select sheet, layout, first_row as first, last_row as last
     from unnest($1::text[], $2::text[]) as given (sheet, layout) join sheet_layouts using (layout)`,
    [sheets.map(({ sheet }) => sheet), sheets.map(({ layout }) => layout)],
  );
  return rows;
}

export async function rememberFile(
  fileName: string,
  reading: SeriesReading,
  { choices, matches }: Selection,
): Promise<void> {
  const earlier = await recallFile(fileName, reading);
  const indicatorIds = new Set(matches.map(({ indicatorId }) => indicatorId));
  const isEdition =
    earlier?.fileName === fileName ||
    (earlier?.sameName && earlier.matches.some(({ indicatorId }) => indicatorIds.has(indicatorId)));
  const replaced = isEdition ? earlier : undefined;
  const keys = new Set(reading.series.map(({ key }) => key));
  const absentThisTime = (replaced?.matches ?? []).filter(
    ({ key, indicatorId }) => !keys.has(key) && !indicatorIds.has(indicatorId),
  );
  // A cell that could not be taken apart is all sign, its figure included.
  const signs = Object.fromEntries(
    Object.entries(choices.signs).filter(
      ([sign, meaning]) => meaning !== 'confidential' || !/(?<!\()\d/.test(sign),
    ),
  );
  await transaction(async (db) => {
    await db.query('delete from file_memories where id = $1', [replaced?.id]);
    await db.query(
      'insert into file_memories (file_name, stem, read_options, matches) values ($1, $2, $3, $4)',
      [
        fileName,
        stemOf(fileName),
        { source: choices.source, signs },
        JSON.stringify([...matches, ...absentThisTime]),
      ],
    );
    for (const { layout, first, last } of choices.headerRows) {
      await db.query(
        `insert into sheet_layouts values ($1, $2, $3)
         on conflict (layout) do update set first_row = $2, last_row = $3`,
        [layout, first, last],
      );
    }
  });
}
