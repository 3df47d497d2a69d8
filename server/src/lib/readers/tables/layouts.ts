/** The columns of each table that import reads, in the order that templates and downloads use. */
export const TABLE_COLUMNS = {
  themes: ['theme', 'theme_pt', 'theme_en', 'subtheme', 'subtheme_pt', 'subtheme_en', 'icon'],
  indicators: [
    'code',
    'theme',
    'subtheme',
    'name_pt',
    'name_en',
    'definition_pt',
    'definition_en',
    'unit_pt',
    'unit_en',
    'periodicity',
    'decimals',
    'source',
  ],
  observations: ['code', 'period', 'value', 'status', 'break'],
  publications: ['id', 'title_pt', 'title_en', 'theme', 'published_at', 'url'],
  releases: ['id', 'title_pt', 'title_en', 'theme', 'scheduled_at', 'state', 'indicators'],
} as const;

export type TableName = keyof typeof TABLE_COLUMNS;
export type Column<Table extends TableName = TableName> = (typeof TABLE_COLUMNS)[Table][number];

export const TABLE_NAMES = Object.keys(TABLE_COLUMNS) as TableName[];

export const REQUIRED_COLUMNS: { [Table in TableName]: Column<Table>[] } = {
  themes: ['theme', 'theme_pt'],
  indicators: ['code', 'theme', 'subtheme', 'name_pt', 'unit_pt', 'periodicity', 'decimals'],
  observations: ['code', 'period', 'value'],
  publications: ['id', 'title_pt', 'theme', 'published_at', 'url'],
  releases: ['id', 'title_pt', 'theme', 'scheduled_at'],
};
