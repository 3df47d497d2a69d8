import { z } from 'zod';
import { decode, encode, type Disk } from './disk';

const ITEMS_PER_PART = 200;

const HEAD = {
  version: 1,
  schema: z.object({
    rest: z.looseObject({ catalogVersion: z.string() }),
    columns: z.array(z.string()),
    parts: z.array(z.string()),
  }),
};
const PART = { version: 1, schema: z.array(z.custom<unknown[]>(Array.isArray)) };

type WithList<Field extends string> = { catalogVersion: string } & Record<
  Field,
  { themeId: string }[]
>;

/** A reply whose list, in `field`, may be too long for one key. */
export interface PartedList<Field extends string, Value extends WithList<Field>> {
  prefix: string;
  field: Field;
  schema: z.ZodType<Value>;
}

/** A publication mostly touches one theme, which leaves the parts of the others as they are. */
function splitByTheme<Item extends { themeId: string }>(items: Item[]): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    const last = parts.at(-1);
    const isShort = last && last.length < ITEMS_PER_PART / 4;
    const continuesTheme = last?.at(-1)?.themeId === item.themeId;
    if (last && last.length < ITEMS_PER_PART && (isShort || continuesTheme)) last.push(item);
    else parts.push([item]);
  }
  return parts;
}

/** Null unless every part is there and the whole passes its schema. */
export async function readParted<Field extends string, Value extends WithList<Field>>(
  disk: Disk,
  { prefix, field, schema }: PartedList<Field, Value>,
): Promise<Value | null> {
  const texts = await disk.readAll(prefix);
  const head = decode(HEAD, texts.get('head'));
  if (!head) return null;
  const items: Record<string, unknown>[] = [];
  for (const name of head.parts) {
    const rows = decode(PART, texts.get(name));
    if (!rows) return null;
    for (const row of rows) {
      const item: Record<string, unknown> = {};
      head.columns.forEach((column, index) => (item[column] = row[index]));
      items.push(item);
    }
  }
  return schema.safeParse({ ...head.rest, [field]: items }).data ?? null;
}

/**
 * Writes changed parts under new keys, and then the head that names them. Until that one write,
 * the earlier value is whole.
 */
export async function writeParted<Field extends string, Value extends WithList<Field>>(
  disk: Disk,
  { prefix, field }: PartedList<Field, Value>,
  value: Value,
): Promise<boolean> {
  const version = Number(value.catalogVersion);
  const texts = await disk.readAll(prefix);
  // Another browser tab may be ahead of this one.
  if (Number(decode(HEAD, texts.get('head'))?.rest.catalogVersion) > version) return true;

  const namesByText = new Map([...texts].map(([name, text]) => [text, name]));
  const items: ({ themeId: string } & Record<string, unknown>)[] = value[field];
  const columns = [...new Set(items.flatMap(Object.keys))];
  const parts = splitByTheme(items).map((part, index) => {
    const rows = part.map((item) => columns.map((column) => item[column]));
    const text = encode(PART, rows);
    return { text, name: namesByText.get(text) ?? `${version}-${index}` };
  });
  const names = parts.map(({ name }) => name);
  const added = parts.filter(({ text }) => !namesByText.has(text));
  const head = encode(HEAD, { rest: { ...value, [field]: undefined }, columns, parts: names });

  const written = await Promise.all(added.map(({ name, text }) => disk.write(prefix + name, text)));
  const swapped = written.every(Boolean) && (await disk.write(`${prefix}head`, head));
  const unused = swapped
    ? [...texts.keys()].filter((name) => parseInt(name) <= version && !names.includes(name))
    : added.map(({ name }) => name);
  await disk.remove(unused.map((name) => prefix + name));
  return swapped;
}
