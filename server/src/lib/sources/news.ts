import { pool } from '../db/pool';
import type { ObservationInput } from '../publishing/content';
import type { Source } from './store';

/** A figure that the source has changed, or has left waiting beside one that it has changed. */
export interface News extends ObservationInput {
  /** It would replace what staff have published or drafted for its period. */
  overrulesStaff: boolean;
  /** It makes a published figure confidential. */
  hides: boolean;
  /** Its period is in a draft that this source left waiting for a release. */
  awaitsRelease: boolean;
}

const GIVEN = `
  json_to_recordset($1) as g ("indicatorId" text collate "C", period text collate "C",
    value numeric, status observation_status, break boolean, "overrulesStaff" boolean)
  left join observations o on (o.indicator_id, o.period) = (g."indicatorId", g.period)`;

const TO_KEEP = `case when o.status = 'confidential' then null else g.value end, g.status, g.break`;

// The unpublished drafts that would change each period. The source's own are those that it may
// still correct: not one whose publication a publisher has cancelled, nor a value that staff edited.
const HOLDERS = `
  select indicator_id, period, bool_or(awaits_release) as awaits_release,
    bool_or(awaits_release or awaits_review) as is_pending,
    min(base_value) filter (where awaits_release or awaits_review) as published_then,
    bool_or(by_source and state = 'open' and not awaits_review) as was_cancelled,
    array_agg(d.value) filter (where not awaits_release
      and not (awaits_review and (s.value is null or d.value is not distinct from s.value))) as staff_values
  from draft_observations d join drafts on id = draft_id
    left join source_figures s using (indicator_id, period),
    lateral (select (author_kind, author_name) = ('source', $2) as by_source) author,
    lateral (select automatic and by_source as awaits_release,
      id is not distinct from $3 as awaits_review) purpose
  where alters and state <> 'published' and indicator_id = any($4) group by 1, 2`;

// Staff's hand shows in a published value that is not what the source last said, in a withdrawal
// or, for a period that this source has not given before, in an earlier correction.
const WAS_CORRECTED = `
  (was_said and published is not null and published is distinct from said) or exists (
    select from revisions r where (r.indicator_id, r.period) = ("indicatorId", c.period)
      and (published is null or (not was_said and (previous_value = value or reason_pt <> ''))))`;

const NEWS = `
  with compared as (
    select g.*, o.value as published, s.value as said, s.period is not null as was_said,
      overrules_staff, awaits_release, is_pending, published_then, was_cancelled, staff_values,
      (s.value, s.status, s.series_break) is distinct from (${TO_KEEP}) as is_changed
    from ${GIVEN}
      left join source_figures s on (s.indicator_id, s.period) = (g."indicatorId", g.period)
      left join (${HOLDERS}) h on (h.indicator_id, h.period) = (g."indicatorId", g.period)
  )
  select "indicatorId", period, value::text, status, break,
    status = 'confidential' and published is not null as hides,
    awaits_release is true as "awaitsRelease",
    (was_cancelled or exists (select from unnest(staff_values) theirs where theirs is distinct from value)
      or (value is not null and value is distinct from published and case
        when is_pending then overrules_staff or published is distinct from published_then
        else ${WAS_CORRECTED} end)
    ) is true as "overrulesStaff"
  from compared c
  where is_changed or (is_pending and "indicatorId" in (select "indicatorId" from compared where is_changed))`;

export async function findNews(source: Source, figures: ObservationInput[]): Promise<News[]> {
  const { rows } = await pool().query<News>(NEWS, [
    JSON.stringify(figures),
    source.name,
    source.reviewDraftId,
    source.links.map(({ indicatorId }) => indicatorId),
  ]);
  return rows;
}

/** The indicators with a figure that stays public until staff publish the source's draft. */
export async function awaitingConfidentiality({ id }: Source): Promise<string[]> {
  const { rows } = await pool().query<{ id: string }>(
    `select distinct indicator_id as id from sources s
       join drafts on drafts.id = review_draft_id and drafts.state = 'open'
       join draft_observations d on draft_id = drafts.id and d.status = 'confidential'
       join observations o using (indicator_id, period)
     where s.id = $1 and o.value is not null order by 1`,
    [id],
  );
  return rows.map((row) => row.id);
}

export async function recordAsSaid(source: Source, news: News[]): Promise<void> {
  await pool().query(
    `insert into source_figures
     select g."indicatorId", g.period, ${TO_KEEP}, "overrulesStaff" from ${GIVEN}
     where g."indicatorId" in (select indicator_id from source_links where source_id = $2)
     on conflict (indicator_id, period) do update
     set value = excluded.value, status = excluded.status, series_break = excluded.series_break,
       overrules_staff = excluded.overrules_staff`,
    [JSON.stringify(news), source.id],
  );
  await pool().query(
    `update source_links set last_period = latest from (
       select "indicatorId", max(period) as latest
       from json_to_recordset($1) as given ("indicatorId" text, period text) group by 1) said
     where (source_id, indicator_id) = ($2, "indicatorId") and latest > last_period`,
    [JSON.stringify(news), source.id],
  );
}
