import type { Translated } from '@miradouro/domain/language';
import type { Actor } from '../db/audit';
import { pool } from '../db/pool';
import { draftContent } from '../publishing/content';
import { addToDraft, createDraft, discardDraft, removeFromDraft } from '../publishing/drafts';
import { previewContent, previewDraft, type IndicatorPreview } from '../publishing/preview';
import { publishContent } from '../publishing/publish-content';
import type { News } from './news';
import type { Source } from './store';
import { sayOfSource } from './words';

const actorOf = ({ name }: Source): Actor => ({ kind: 'source', name });

async function publish(source: Source, observations: News[]): Promise<Translated[]> {
  if (observations.length === 0) return [];
  const { summary, waiting } = await publishContent(draftContent({ observations }), {
    actor: actorOf(source),
    title: source.name,
  });
  const { new: added, revised } = summary.values;
  const report = waiting.map(({ values, title }) =>
    sayOfSource((w) => w.awaitsRelease(values, title)),
  );
  return added + revised > 0
    ? [sayOfSource((w) => w.published(added, revised)), ...report]
    : report;
}

async function holdForReview(source: Source, observations: News[]): Promise<void> {
  const content = draftContent({ observations });
  if (source.reviewDraftId !== null)
    return addToDraft(source.reviewDraftId, content, actorOf(source));
  const draftId = await createDraft({ title: source.name, content }, actorOf(source));
  await pool().query('update sources set review_draft_id = $2 where id = $1', [source.id, draftId]);
}

/** When a source mends its own slip, nothing is left for staff to review. */
async function clearReview(source: Source, settled: Set<string>): Promise<void> {
  const id = source.reviewDraftId;
  if (id === null || settled.size === 0) return;
  const { indicators, summary } = await previewDraft(id);
  const drafted = indicators.map(({ indicator }) => indicator.id);
  const hasItems = Object.values(summary.items).some(
    (items) => items.new.length + items.revised.length > 0,
  );
  if (!hasItems && drafted.every((indicatorId) => settled.has(indicatorId)))
    return discardDraft(id, actorOf(source));
  for (const indicatorId of drafted) {
    if (settled.has(indicatorId))
      await removeFromDraft(id, { kind: 'indicators', key: indicatorId }, actorOf(source));
  }
}

/** Publishes what may go out and drafts the rest. Says what it did, or nothing if nothing changed. */
export async function deliver(
  source: Source,
  news: News[],
  withUnknownSigns: string[],
): Promise<Translated[]> {
  const { indicators } = await previewContent(draftContent({ observations: news }));
  const idsWhere = (test: (preview: IndicatorPreview) => boolean): string[] =>
    indicators.filter(test).map(({ indicator }) => indicator.id);
  const slipped = idsWhere(({ slips }) => slips.length > 0);
  const overruling = [
    ...new Set(news.filter((row) => row.overrulesStaff).map((row) => row.indicatorId)),
  ];
  const doubtful = new Set([...slipped, ...withUnknownSigns]);
  const held = new Set([
    ...overruling,
    ...idsWhere(
      ({ indicator, changes }) =>
        changes.length > 0 && (!source.automatic || doubtful.has(indicator.id)),
    ),
  ]);

  const mendsWaiting = (row: News): boolean =>
    row.awaitsRelease && !row.overrulesStaff && !slipped.includes(row.indicatorId);
  const goesOut = (row: News): boolean =>
    source.automatic && (row.hides || mendsWaiting(row) || !held.has(row.indicatorId));
  const report = await publish(source, news.filter(goesOut));
  const forReview = news.filter((row) => held.has(row.indicatorId) && !goesOut(row));
  if (forReview.length > 0) {
    await holdForReview(source, forReview);
    report.push(sayOfSource((w) => w.awaitsReview(held.size)));
  }
  if (slipped.length > 0) report.push(sayOfSource((w) => w.slips(slipped.join(', '))));
  if (overruling.length > 0) report.push(sayOfSource((w) => w.overrules(overruling.join(', '))));
  await clearReview(source, new Set(idsWhere(({ indicator }) => !held.has(indicator.id))));
  return report;
}
