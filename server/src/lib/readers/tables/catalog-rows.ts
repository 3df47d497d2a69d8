import { webAddressSchema } from '@miradouro/domain/api/fields';
import type {
  PublicationInput,
  ReleaseInput,
  SubthemeInput,
  ThemeInput,
} from '../../publishing/content';
import { parseNumber } from '../numbers';
import type { FileImport, Row } from './row';
import { PERIODICITY_WORDS, STATE_WORDS } from './vocabulary';
import { sayOfTable } from './words';

const MOST_DECIMALS = 10;

type Names = Partial<Pick<ThemeInput, 'namePt' | 'nameEn' | 'icon'>>;

/** A theme repeats on each of its subthemes' rows. Repeats may be blank, but may not disagree. */
function mergeRepeat(
  row: Row,
  code: string,
  earlier: Names & Pick<ThemeInput, 'origin'>,
  names: Names,
): void {
  const fields = (Object.keys(names) as (keyof Names)[]).filter((field) => names[field]);
  for (const field of fields) earlier[field] ??= names[field];
  if (fields.some((field) => earlier[field] !== names[field])) {
    row.report(sayOfTable((w) => w.renamed(code, earlier.origin?.row ?? 0)));
  }
}

function readSubtheme(row: Row, themeId: string, subthemes: SubthemeInput[]): void {
  const names = { namePt: row.optional('subtheme_pt'), nameEn: row.optional('subtheme_en') };
  if (!row.optional('subtheme') && !names.namePt && !names.nameEn) return;
  const code = row.code('subtheme');
  const earlier = subthemes.findLast((other) => other.themeId === themeId && other.code === code);
  if (earlier) return mergeRepeat(row, code, earlier, names);
  const namePt = row.required('subtheme_pt');
  if (!row.failed) subthemes.push({ ...names, themeId, code, namePt, origin: row.origin });
}

export function readTheme(row: Row, { content }: FileImport): void {
  const id = row.code('theme');
  const names = {
    namePt: row.optional('theme_pt'),
    nameEn: row.optional('theme_en'),
    icon: row.optional('icon')?.toLowerCase(),
  };
  const earlier = content.themes.findLast((theme) => theme.id === id);
  if (earlier) mergeRepeat(row, id, earlier, names);
  else {
    const namePt = row.required('theme_pt');
    if (!row.failed) content.themes.push({ ...names, id, namePt, origin: row.origin });
  }
  readSubtheme(row, id, content.subthemes);
}

function readDecimals(row: Row): number {
  const text = row.required('decimals');
  const decimals = Number(parseNumber(text)?.value);
  const isValid = Number.isInteger(decimals) && decimals >= 0 && decimals <= MOST_DECIMALS;
  if (text && !isValid) row.report(sayOfTable((w) => w.badDecimals(row.quote(text))));
  return decimals;
}

export function readIndicator(row: Row, { content }: FileImport): void {
  const indicator = {
    id: row.code('code'),
    themeId: row.code('theme'),
    subthemeCode: row.code('subtheme'),
    namePt: row.required('name_pt'),
    nameEn: row.optional('name_en'),
    definitionPt: row.optional('definition_pt'),
    definitionEn: row.optional('definition_en'),
    unit: row.required('unit_pt'),
    unitEn: row.optional('unit_en'),
    decimals: readDecimals(row),
    source: row.optional('source'),
    origin: row.origin,
  };
  const periodicity = row.term('periodicity', PERIODICITY_WORDS, row.required('periodicity'));
  if (periodicity && !row.failed) content.indicators.push({ ...indicator, periodicity });
}

function readTitled(row: Row): Omit<PublicationInput, 'publishedAt' | 'url'> {
  return {
    id: row.code('id'),
    titlePt: row.required('title_pt'),
    titleEn: row.optional('title_en'),
    themeId: row.code('theme'),
    origin: row.origin,
  };
}

export function readPublication(row: Row, { content, instants }: FileImport): void {
  const publication: PublicationInput = {
    ...readTitled(row),
    publishedAt: '',
    url: row.required('url'),
  };
  if (publication.url && !webAddressSchema.safeParse(publication.url).success) {
    row.report(sayOfTable((w) => w.badAddress(row.quote(publication.url))));
  }
  instants.read(
    row.required('published_at'),
    row.origin,
    (instant) => (publication.publishedAt = instant),
    '00:00',
  );
  if (!row.failed) content.publications.push(publication);
}

export function readRelease(row: Row, { content, instants }: FileImport): void {
  const release: ReleaseInput = {
    ...readTitled(row),
    scheduledAt: '',
    state: row.term('state', STATE_WORDS),
    indicatorIds: row
      .optional('indicators')
      ?.match(/[^\s,;]+/g)
      ?.map((code) => row.code('indicators', code)),
  };
  // No default time: midnight would lift an embargo hours early.
  instants.read(
    row.required('scheduled_at'),
    row.origin,
    (instant) => (release.scheduledAt = instant),
  );
  if (!row.failed) content.releases.push(release);
}
