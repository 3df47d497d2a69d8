import { recordAudit, type Actor } from '../db/audit';
import { recordJobRun } from '../db/job-runs';
import { transaction, type Queryable } from '../db/pool';
import { onlyRow } from '../db/sql';
import { refuseField } from '../desk/form-action';
import { requestFor, type SourceQuery } from '../fetchers/fetchers';
import { refuse, refuseAny } from '../problems';
import { checkContent } from '../publishing/check-content';
import { draftContent } from '../publishing/content';
import { checkHeading } from '../publishing/draft-store';
import { createDraft } from '../publishing/drafts';
import { loadStructure } from '../publishing/structure';
import type { Selection } from './choices';
import { figuresOf, lastPeriodOf, nameOf, requireMatched, type Matched } from './series-content';
import { fetchReply, readReply, refuseFollowedAddress } from './source-preview';
import { requestDigest, requireSource, type Source } from './store';
import { sayOfSource } from './words';

export interface SourceInput extends Pick<Source, 'name' | 'automatic'> {
  /** Left out for a new source. */
  id?: number;
  query: SourceQuery;
  selection: Selection;
}

interface Editor {
  actor: Actor;
  canPublish: boolean;
}

function requireRight({ automatic }: Pick<Source, 'automatic'>, { canPublish }: Editor): void {
  if (automatic && !canPublish) refuse(sayOfSource((w) => w.publishersOnly));
}

/** Edits take turns, so that what one has checked still holds when it writes. */
function editSources<T>(work: (db: Queryable) => Promise<T>): Promise<T> {
  return transaction(async (db) => {
    await db.query(`select pg_advisory_xact_lock(hashtext('miradouro.sources'))`);
    return work(db);
  });
}

async function editable(db: Queryable, id: number, editor: Editor): Promise<Source> {
  const source = await requireSource(id, db);
  requireRight(source, editor);
  return source;
}

async function refuseClashes(db: Queryable, { id, name, selection }: SourceInput): Promise<void> {
  const namesakes = await db.query(
    'select from sources where name = $1 and id is distinct from $2',
    [name, id],
  );
  if (namesakes.rowCount)
    refuseField(
      'name',
      sayOfSource((w) => w.nameTaken),
    );
  const { rows } = await db.query<{ indicatorId: string; name: string }>(
    `select indicator_id as "indicatorId", name from source_links join sources on id = source_id
     where indicator_id = any($1) and id is distinct from $2`,
    [selection.matches.map(({ indicatorId }) => indicatorId), id],
  );
  refuseAny(
    rows.map((row) => ({
      message: sayOfSource((w) => w.alreadyLinked(row.indicatorId, row.name)),
    })),
  );
}

async function writeSource(
  db: Queryable,
  { id, name, query, automatic, selection }: SourceInput,
): Promise<number> {
  const columns = '(name, query, host, request_digest, read_options, automatic)';
  const values = [
    name,
    query,
    requestFor(query).url.host,
    requestDigest(query),
    selection.choices,
    automatic,
  ];
  const written = await (id === undefined
    ? db.query<{ id: number }>(
        `insert into sources ${columns} values ($1, $2, $3, $4, $5, $6) returning id`,
        values,
      )
    : db.query<{ id: number }>(
        `update sources set ${columns} = ($1, $2, $3, $4, $5, $6), edition = edition + 1,
           last_reply = null, checked_at = null, state = 'unchecked', message = null
         where id = $7 returning id`,
        [...values, id],
      ));
  return onlyRow(written).id;
}

async function writeLinks(db: Queryable, id: number, matched: Matched[]): Promise<void> {
  const given = `json_to_recordset($2)
    as given ("indicatorId" text, key text, power smallint, label text, unit text, "lastPeriod" text)`;
  const links = matched.map(({ series, ...match }) => ({
    ...match,
    label: nameOf(series),
    unit: series.unit ?? '',
    lastPeriod: lastPeriodOf(series),
  }));
  // A link that stays the same keeps its record of what the source has already said.
  await db.query(
    `delete from source_links where source_id = $1
     and (indicator_id, series_key, power) not in (select "indicatorId", key, power from ${given})`,
    [id, JSON.stringify(links)],
  );
  await db.query(
    `insert into source_links select "indicatorId", $1, key, power, label, unit, "lastPeriod" from ${given}
     on conflict (indicator_id) do update
     set label = excluded.label, unit = excluded.unit, last_period = excluded.last_period`,
    [id, JSON.stringify(links)],
  );
}

/** A source's waiting drafts and its runs are known by its name. */
async function followRename(db: Queryable, names: [before: string, after: string]): Promise<void> {
  await db.query(
    `update drafts set author_name = $2 where (author_kind, author_name) = ('source', $1)`,
    names,
  );
  await db.query(`update job_runs set subject = $2 where (job, subject) = ('source', $1)`, names);
}

/** New indicators go into a draft with their history, and are followed once that is published. */
export async function saveSource(
  input: SourceInput,
  editor: Editor,
): Promise<{ id: number; draftId?: number }> {
  const { name, query, selection } = input;
  requireRight(input, editor);
  checkHeading({ title: name });
  await refuseFollowedAddress(query, input.id);
  const reply = await fetchReply(query.kind, requestFor(query));
  const matched = requireMatched(
    await readReply(query.kind, reply, selection.choices),
    selection.matches,
  );
  const content = draftContent({
    indicators: selection.newIndicators,
    observations: matched.flatMap(figuresOf),
  });

  const id = await editSources(async (db) => {
    const before = input.id === undefined ? undefined : await editable(db, input.id, editor);
    await checkContent(db, content, await loadStructure(db));
    await refuseClashes(db, input);
    if (before && before.name !== name) await followRename(db, [before.name, name]);
    const savedId = await writeSource(db, input);
    await writeLinks(db, savedId, matched);
    await recordAudit(db, {
      actor: editor.actor,
      action: before ? 'source.edited' : 'source.added',
      subject: name,
      detail: {
        url: requestFor(query).url.href,
        status: input.automatic ? 'automatic' : 'reviewed',
        indicatorIds: matched.map(({ indicatorId }) => indicatorId),
      },
    });
    return savedId;
  });

  const newIds = new Set(content.indicators.map((indicator) => indicator.id));
  if (newIds.size === 0) return { id };
  content.observations = content.observations.filter(({ indicatorId }) => newIds.has(indicatorId));
  return { id, draftId: await createDraft({ title: name, content }, editor.actor) };
}

/** The overview shows a failure until a later run follows it, and a stopped source has no more. */
async function closeFailure(db: Queryable, { name, state }: Source): Promise<void> {
  if (state === 'working') return;
  const message = sayOfSource((w) => w.stopped);
  await recordJobRun(db, {
    job: 'source',
    subject: name,
    startedAt: new Date(),
    outcome: 'unchanged',
    message,
  });
}

export function setSourcePaused(id: number, paused: boolean, editor: Editor): Promise<void> {
  return editSources(async (db) => {
    const source = await editable(db, id, editor);
    await db.query('update sources set paused = $2, edition = edition + 1 where id = $1', [
      id,
      paused,
    ]);
    if (paused) await closeFailure(db, source);
    const action = paused ? 'source.disabled' : 'source.enabled';
    await recordAudit(db, { actor: editor.actor, action, subject: source.name });
  });
}

/** What it has published or drafted stays. */
export function removeSource(id: number, editor: Editor): Promise<void> {
  return editSources(async (db) => {
    const source = await editable(db, id, editor);
    await db.query('delete from sources where id = $1', [id]);
    await closeFailure(db, source);
    await recordAudit(db, { actor: editor.actor, action: 'source.removed', subject: source.name });
  });
}
