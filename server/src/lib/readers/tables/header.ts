import { isFilled, keywordOf, type Cell } from '../grid/sheet';
import {
  REQUIRED_COLUMNS,
  TABLE_COLUMNS,
  TABLE_NAMES,
  type Column,
  type TableName,
} from './layouts';

export interface Header {
  table: TableName;
  positions: Partial<Record<Column, number>>;
  missing: Column[];
  repeated: Column[];
  /** Columns that are not ours, which import passes over. */
  others: { position: number; name: string }[];
  /** The position of the first heading, and the one after the last. */
  start: number;
  end: number;
}

const PT = '(?:pt|portugues|portuguese)';
const EN = '(?:en|ingles|english)';
const THEME = '(?:theme|tema)';
const SUBTHEME = `sub${THEME}`;
const NAME = '(?:name|nome|designacao)';
const TITLE = '(?:title|titulo)';
const DEFINITION = '(?:definition|definicao|description|descricao)';
const UNIT = '(?:unit|unidade|unidademedida)';

/** Matched against a heading without its case, accents, spaces, punctuation and prepositions. */
const SPELLINGS: Record<Column, string> = {
  code: '(?:indicator)?code|cod(?:igo)?(?:indicador)?',
  id: 'id|code|codigo|identificador',
  theme: `(?:codigo)?${THEME}(?:code|id)?`,
  theme_pt: `${NAME}?${THEME}${PT}|${NAME}${THEME}|${THEME}${NAME}`,
  theme_en: `${NAME}?${THEME}${EN}`,
  subtheme: `(?:codigo)?${SUBTHEME}(?:code|id)?`,
  subtheme_pt: `${NAME}?${SUBTHEME}${PT}|${NAME}${SUBTHEME}|${SUBTHEME}${NAME}`,
  subtheme_en: `${NAME}?${SUBTHEME}${EN}`,
  icon: 'icone?',
  name_pt: `${NAME}${PT}?`,
  name_en: NAME + EN,
  definition_pt: `${DEFINITION}${PT}?`,
  definition_en: DEFINITION + EN,
  unit_pt: `${UNIT}${PT}?`,
  unit_en: UNIT + EN,
  periodicity: 'periodicity|periodicidade|frequency|frequencia',
  decimals: 'decimals|decimalplaces|(?:casas)?decimais',
  source: 'source|fonte',
  period: '(?:reference)?period|periodo(?:referencia)?',
  value: 'values?|valor(?:es)?',
  status: 'status|estado|situacao|estatuto',
  break: '(?:series)?break|quebra(?:serie)?',
  title_pt: `${TITLE}${PT}?`,
  title_en: TITLE + EN,
  published_at: 'published(?:at)?|publicad[oa]|(?:data)?publicacao',
  url: 'url|link|endereco|ligacao',
  scheduled_at: 'scheduled(?:at)?|(?:data)?(?:agendad[oa]|previst[oa]|divulgacao)',
  state: 'state|status|estado|situacao',
  indicators: 'indicators|indicadores',
};

/** Vaguer headings, which count only when the column has no proper one. */
const LOOSE_SPELLINGS: Partial<Record<Column, string>> = {
  code: 'id|indicator(?:id)?|indicador',
  period: 'ano|year|mes|month|trimestre|quarter|data|date',
  status: 'state|flag|sinal',
  published_at: 'data|date|dataehora',
  scheduled_at: 'data|date|dataehora',
};

function positionsOf(names: string[], spellings: string | undefined): number[] {
  if (!spellings) return [];
  const pattern = new RegExp(`^(?:${spellings})$`);
  return names.flatMap((name, position) => (pattern.test(name) ? [position] : []));
}

function matchTable(table: TableName, names: string[], cells: Cell[]): Header {
  const positions: Header['positions'] = {};
  const repeated: Column[] = [];
  for (const column of TABLE_COLUMNS[table]) {
    const proper = positionsOf(names, SPELLINGS[column]);
    const found = proper.length > 0 ? proper : positionsOf(names, LOOSE_SPELLINGS[column]);
    if (found.length > 0) positions[column] = found[0];
    if (found.length > 1) repeated.push(column);
  }
  const taken = Object.values(positions);
  return {
    table,
    positions,
    repeated,
    missing: REQUIRED_COLUMNS[table].filter((column) => !(column in positions)),
    others: names.flatMap((name, position) =>
      taken.includes(position) ? [] : [{ position, name }],
    ),
    start: cells.findIndex(isFilled),
    end: cells.findLastIndex(isFilled) + 1,
  };
}

const ANY_HEADING = new RegExp(
  `^(?:${[...Object.values(SPELLINGS), ...Object.values(LOOSE_SPELLINGS)].join('|')})$`,
);

/** The table whose header this row most resembles. It may still lack columns. */
export function matchHeader(cells: Cell[]): Header | undefined {
  const names = cells.map((cell) => keywordOf(cell).replace(/ (?:d[aeo]|em|para|in)\b| /g, ''));
  if (names.filter((name) => ANY_HEADING.test(name)).length < 2) return undefined;
  const fit = ({ positions, missing }: Header): number =>
    Object.keys(positions).length - missing.length;
  return TABLE_NAMES.map((table) => matchTable(table, names, cells)).sort(
    (a, b) => fit(b) - fit(a),
  )[0];
}
