import type { Actor } from '@miradouro/server/lib/db/audit';
import { pool } from '@miradouro/server/lib/db/pool';
import { InputError, type Problem } from '@miradouro/server/lib/problems';
import {
  draftContent,
  type DraftContent,
  type IndicatorInput,
  type ObservationInput,
  type ReleaseInput,
} from '@miradouro/server/lib/publishing/content';
import { createDraft } from '@miradouro/server/lib/publishing/drafts';
import {
  publishContent,
  type PublishOptions,
  type PublishResult,
} from '@miradouro/server/lib/publishing/publish-content';
import { beforeEach } from 'vitest';
import { withTestDatabase } from './database';

const OPERATOR: Actor = { kind: 'command-line', name: 'operator' };
export const STAFF: Actor = { kind: 'staff', name: 'Ana' };

const PUBLIC_TABLES =
  'authority themes subthemes indicators observations revisions releases release_indicators announcements';

export function indicator(id: string, fields: Partial<IndicatorInput> = {}): IndicatorInput {
  const place = { themeId: 'tourism', subthemeCode: 'stays' };
  return { id, ...place, namePt: id, unit: 'n.º', periodicity: 'monthly', decimals: 0, ...fields };
}

/** From lines such as "nights 2020-03 120 provisional". A "-" is a blank. */
export function values(...lines: string[]): ObservationInput[] {
  return lines.map((line, index) => {
    const [indicatorId = '', period = '', value = '-', status = 'final'] = line.split(' ');
    return {
      indicatorId,
      period,
      value: value === '-' ? null : value,
      status: status as ObservationInput['status'],
      origin: { file: 'observations.csv', row: index + 2 },
    };
  });
}

export function inDays(days: number): string {
  return new Date(Date.now() + days * 86_400_000).toISOString();
}

export function release(id: string, days: number, indicatorIds = ['nights']): ReleaseInput {
  return { id, titlePt: id, themeId: 'tourism', scheduledAt: inDays(days), indicatorIds };
}

export function publish(
  parts: Partial<DraftContent>,
  options: Partial<PublishOptions> = {},
): Promise<PublishResult> {
  return publishContent(draftContent(parts), { actor: OPERATOR, title: 'files', ...options });
}

export function draft(
  parts: Partial<DraftContent>,
  reason = { pt: 'Revisão', en: 'Revision' },
): Promise<number> {
  return createDraft({ title: 'Turismo', reason, content: draftContent(parts) }, STAFF);
}

export async function select(sql: string): Promise<unknown[][]> {
  return (await pool().query({ text: `select ${sql}`, rowMode: 'array' })).rows;
}

/** A published series, as period and value. */
export async function figures(id: string): Promise<Record<string, number | null>> {
  return Object.fromEntries(
    await select(`period, value::float8 from observations where indicator_id = '${id}'`),
  );
}

/** Every row that a public route can read. */
export function publicState(): Promise<unknown[]> {
  return Promise.all([
    select('version from catalog_state'),
    select('* from publications where visible order by id'),
    ...PUBLIC_TABLES.split(' ').map((table) => select(`t::text from ${table} t order by 1`)),
  ]);
}

/** The database's clock cannot be moved, so every stored time moves the other way. */
export async function letDaysPass(days: number): Promise<void> {
  const back = (column: string): string => `${column} = ${column} - interval '${days * 24} hours'`;
  await pool().query(`
    update releases set ${back('scheduled_at')}, ${back('previous_scheduled_at')};
    update drafts set ${back('publish_at')};
    update publications set ${back('published_at')};
    update indicators set ${back('last_updated')}, ${back('first_published')};
    update catalog_state set ${back('settled_at')}`);
}

export async function problemsOf(attempt: Promise<unknown>): Promise<Problem[]> {
  const outcome = await attempt.then(
    () => new Error('It was not refused.'),
    (error: unknown) => error,
  );
  if (outcome instanceof InputError) return outcome.problems;
  throw outcome;
}

/** Starts each test from one theme and two monthly series, `nights` and `guests`, up to 2020-02. */
export function withSmallCatalog(): void {
  withTestDatabase();
  beforeEach(async () => {
    const tables = `draft_observations drafts audit_log job_runs publications`.split(' ');
    await pool().query(
      [...tables, ...PUBLIC_TABLES.split(' ').reverse(), 'catalog_state']
        .map((table) => `delete from ${table};`)
        .join('') +
        'insert into catalog_state default values; insert into authority default values',
    );
    const catalog = {
      themes: [{ id: 'tourism', namePt: 'Turismo' }],
      subthemes: [{ themeId: 'tourism', code: 'stays', namePt: 'Estadas' }],
      indicators: [indicator('nights'), indicator('guests')],
      observations: values('nights 2020-01 100', 'nights 2020-02 110', 'guests 2020-02 20'),
    };
    await publish(catalog, { at: new Date('2020-03-15T11:00:00Z') });
  });
}
