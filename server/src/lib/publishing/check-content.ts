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
} from './content';
import { toInstant } from './instant';
import { loadStructure, type Structure } from './structure';

function distinct<Input extends Item>(items: Input[]): Input[] {
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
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
  refuseAny(
    itemProblems.concat(observations.problems, checkObservations(longValues, indicators).problems),
  );

  return {
    themes: distinct(content.themes),
    subthemes: distinct(content.subthemes),
    indicators: distinct(content.indicators),
    observations: observations.distinct,
    publications: distinct(content.publications).map((publication) => ({
      ...publication,
      publishedAt: toInstant(publication.publishedAt, published.timeZone, 'publishedAt'),
    })),
    releases: distinct(content.releases).map((release) => ({
      ...release,
      scheduledAt: toInstant(release.scheduledAt, published.timeZone, 'scheduledAt'),
      indicatorIds: release.indicatorIds && [...new Set(release.indicatorIds)].sort(),
    })),
  };
}

/** Refuses files that had problems when read, and adds those of their readable rows to the list. */
export async function refuseUnreadable(content: DraftContent, problems: Problem[]): Promise<void> {
  if (problems.length > 0)
    await checkContent(pool(), content, await loadStructure(pool()), problems);
}
