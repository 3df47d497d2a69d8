import { pool, type Queryable } from '../db/pool';
import { refuseAny, type Problem } from '../problems';
import { checkItems } from './check-items';
import { checkObservations, SAFE_DIGITS } from './check-observations';
import {
  keyOf,
  type DraftContent,
  type IndicatorInput,
  type Item,
  type ObservationInput,
  type ReleaseInput,
} from './content';
import { toInstant } from './instant';
import { loadStructure, type Structure } from './structure';

function distinct<Input extends Item>(items: Input[]): Input[] {
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}

function settleRelease(release: ReleaseInput, published: Structure): ReleaseInput {
  const scheduledAt = toInstant(release.scheduledAt, published.timeZone, 'scheduledAt');
  const indicatorIds = release.indicatorIds && [...new Set(release.indicatorIds)].sort();
  const before = published.releases.get(release.id);
  // A file that still has the time from before a postponement does not undo it.
  return release.origin && before?.previousScheduledAt === scheduledAt
    ? { ...release, indicatorIds, scheduledAt: before.scheduledAt, state: before.state }
    : { ...release, indicatorIds, scheduledAt };
}

function byPlace({ origin: a }: Problem, { origin: b }: Problem): number {
  if (a?.file !== b?.file) return (a?.file ?? '') < (b?.file ?? '') ? -1 : 1;
  return (a?.row ?? 0) - (b?.row ?? 0);
}

/** Published figures with so many digits that showing more decimals could show them wrongly. */
async function longValuesShownAnew(
  db: Queryable,
  indicators: IndicatorInput[],
  published: Structure,
): Promise<ObservationInput[]> {
  const finer = indicators.filter(
    ({ id, decimals }) => decimals > (published.indicators.get(id)?.decimals ?? Infinity),
  );
  const origins = new Map(finer.map(({ id, origin }) => [id, origin]));
  const { rows } = await db.query<ObservationInput>(
    `select indicator_id as "indicatorId", period, value, status from observations
     where indicator_id = any($1) and length(value::text) > $2`,
    [[...origins.keys()], SAFE_DIGITS],
  );
  return rows.map((row) => ({ ...row, origin: origins.get(row.indicatorId) }));
}

/** Refuses with every problem, or gives the content with repeats dropped and times in UTC. */
export async function checkContent(
  db: Queryable,
  content: DraftContent,
  published: Structure,
  foundEarlier: Problem[] = [],
): Promise<DraftContent> {
  const itemProblems = foundEarlier.concat(checkItems(content, published));
  const decimalsAreValid = !itemProblems.some(({ field }) => field === 'decimals');
  const indicators = new Map<string, IndicatorInput>(published.indicators);
  for (const indicator of content.indicators) {
    indicators.set(indicator.id, decimalsAreValid ? indicator : { ...indicator, decimals: 0 });
  }
  const observations = checkObservations(content.observations, indicators);
  const longValues = await longValuesShownAnew(db, [...indicators.values()], published);
  const shownWrongly = checkObservations(longValues, indicators).problems;
  refuseAny(itemProblems.concat(observations.problems, shownWrongly).sort(byPlace));

  return {
    themes: distinct(content.themes),
    subthemes: distinct(content.subthemes),
    indicators: distinct(content.indicators),
    observations: observations.distinct,
    publications: distinct(content.publications).map((publication) => ({
      ...publication,
      publishedAt: toInstant(publication.publishedAt, published.timeZone, 'publishedAt'),
    })),
    releases: distinct(content.releases).map((release) => settleRelease(release, published)),
  };
}

/** Refuses files that had problems when read, and adds those of their readable rows to the list. */
export async function refuseUnreadable(content: DraftContent, problems: Problem[]): Promise<void> {
  if (problems.length > 0)
    await checkContent(pool(), content, await loadStructure(pool()), problems);
}
