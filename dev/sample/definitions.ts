import { periodSchema } from '@miradouro/domain/api/fields';
import { STATUSES } from '@miradouro/domain/figures/status';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

function readTable<Row>(name: string, row: z.ZodType<Row>): Row[] {
  const csv = readFileSync(new URL(`data/${name}.csv`, import.meta.url), 'utf8');
  const { data } = Papa.parse(csv, { delimiter: ';', header: true, skipEmptyLines: true });
  return z.array(row).parse(data);
}

export function lookUp<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = byId.get(id);
    if (!item) throw new Error(`The sample does not define "${id}".`);
    return item;
  };
}

const text = z.string();
const whole = z.coerce.number().int();
const names = { namePt: text, nameEn: text };

const unitRow = z.object({
  id: text,
  decimals: whole,
  /** A total is smaller in a part of the region. A ratio is not. */
  kind: z.enum(['total', 'ratio']),
  pt: text,
  en: text,
});

/** Indicators that are released together, on `day`, `lagMonths` after a period ends. */
const surveyRow = z.object({
  id: text,
  themeId: text,
  first: periodSchema,
  lagMonths: whole,
  day: whole,
  latestStatus: z.enum(STATUSES),
  titlePt: text,
  titleEn: text,
});
export type Survey = z.infer<typeof surveyRow>;

const indicatorRow = z.object({
  id: text,
  subtheme: text,
  survey: text,
  unit: text,
  /** A shape or a formula: see values.ts. */
  series: text,
  ...names,
  definitionPt: text,
  definitionEn: text,
});

export const THEMES = readTable('themes', z.object({ id: text, icon: text, ...names }));
export const SUBTHEMES = readTable('subthemes', z.object({ themeId: text, code: text, ...names }));
export const SURVEYS = readTable('surveys', surveyRow);

const findSurvey = lookUp(SURVEYS);
const findUnit = lookUp(readTable('units', unitRow));

export const DEFINITIONS = THEMES.flatMap((theme) =>
  readTable(`indicators/${theme.id}`, indicatorRow).map((row) => ({
    ...row,
    themeId: theme.id,
    survey: findSurvey(row.survey),
    unit: findUnit(row.unit),
  })),
);
export type Definition = (typeof DEFINITIONS)[number];

export function definitionsIn(survey: Survey): Definition[] {
  return DEFINITIONS.filter((definition) => definition.survey === survey);
}
