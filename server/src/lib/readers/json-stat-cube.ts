import { z } from 'zod';
import { refuse } from '../problems';
import { isRecord, parseShape } from './json-shape';
import { LIMITS } from './limits';
import { say } from './words';

const FORMAT = 'JSON-stat';

const code = z.union([z.string(), z.number()]).transform(String);
const text = z.string().catch('');
const texts = z.record(z.string(), text);

const dimensionSchema = z.object({
  label: text,
  category: z.object({
    index: z.union([z.array(code), z.record(z.string(), z.coerce.number())]).nullish(),
    label: texts.nullish(),
    unit: z.record(z.string(), z.object({ label: text, base: text })).catch({}),
  }),
});

const datasetSchema = z.object({
  label: text,
  source: text,
  id: z.array(code),
  size: z.array(z.coerce.number().int().nonnegative()),
  role: z.object({ time: z.array(code) }).catch({ time: [] }),
  dimension: z.record(z.string(), z.unknown()),
  // Either an array or an object keyed by position. Too large to validate cell by cell.
  value: z.custom<Record<number, unknown>>(isRecord),
  status: z.unknown().optional(),
  extension: z
    .object({
      id: text,
      px: z.object({ tableid: text, matrix: text }).optional().catch(undefined),
      status: z.object({ label: texts }).optional().catch(undefined),
    })
    .catch({ id: '' }),
});

export interface Category {
  code: string;
  label: string;
  unit?: string;
}

export interface Dimension {
  id: string;
  label: string;
  categories: Category[];
  /** How far apart its categories are in the list of values. */
  stride: number;
}

export type Cube = z.infer<typeof datasetSchema> & { dimensions: Dimension[]; cellCount: number };

function categoriesOf({
  index,
  label,
  unit,
}: z.infer<typeof dimensionSchema>['category']): Category[] {
  const codes = Array.isArray(index)
    ? index
    : Object.keys(index ?? label ?? {}).sort((a, b) => (index?.[a] ?? 0) - (index?.[b] ?? 0));
  return codes.map((code) => ({
    code,
    label: label?.[code] || code,
    unit: unit[code]?.label || unit[code]?.base,
  }));
}

/** Checks a dataset of either version. Version 1 keeps `id`, `size` and `role` under `dimension`. */
export function parseCube(file: string, json: Record<string, unknown>): Cube {
  const { id, size, role } =
    isRecord(json.dimension) && !Array.isArray(json.id) ? json.dimension : json;
  const dataset = parseShape(file, FORMAT, datasetSchema, { ...json, id, size, role });
  const misfit = (field: string): never =>
    refuse(
      say((w) => w.badStructure(FORMAT, field)),
      { file },
    );
  const cellCount = dataset.size.reduce((product, length) => product * length, 1);
  if (cellCount > LIMITS.observations)
    refuse(
      say((w) => w.tooManyObservations),
      { file },
    );
  if (dataset.size.length !== dataset.id.length) misfit('size');
  const { value, status } = dataset;
  const fits = Array.isArray(value)
    ? value.length === cellCount
    : Object.keys(value).every((position) => Number(position) < cellCount);
  if (!fits) misfit('value');
  if (Array.isArray(status) && status.length > 1 && status.length !== cellCount) misfit('status');

  let stride = cellCount;
  const dimensions = dataset.id.map((name, position) => {
    const { label, category } =
      dimensionSchema.safeParse(dataset.dimension[name]).data ?? misfit(`dimension.${name}`);
    const categories = categoriesOf(category);
    if (categories.length !== dataset.size[position]) misfit('size');
    stride /= categories.length;
    return { id: name, label, categories, stride };
  });
  return { ...dataset, dimensions, cellCount };
}
