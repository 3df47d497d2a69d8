import type { ReleaseState } from '@miradouro/domain/api/releases';
import { suggestThemeIcon } from '@miradouro/domain/design/theme-icons';
import { givenFields, keyOf, type Item, type Items, type ReleaseInput } from './content';
import type { ReleaseRecord, Structure } from './structure';

function merge<Input extends Item, Row>(
  published: Map<string, Row>,
  inputs: Input[],
  combine: (input: Input, before: Row | undefined) => Row,
): Map<string, Row> {
  const merged = new Map(published);
  for (const input of inputs) merged.set(keyOf(input), combine(input, published.get(keyOf(input))));
  return merged;
}

/** New items go last. Only inputs that list the whole of a group set its order. */
function mergeInOrder<Input extends Item, Row extends Item & { position: number }>(
  published: Map<string, Row>,
  inputs: Input[],
  create: (input: Input, position: number) => Row,
  groupOf: (row: Row) => string,
): Map<string, Row> {
  let last = [...published.values()].at(-1)?.position ?? 0;
  const merged = merge(published, inputs, (input, before) =>
    before ? { ...before, ...givenFields(input) } : create(input, ++last),
  );
  const listed = new Set(inputs.flatMap((input) => merged.get(keyOf(input)) ?? []));
  const partial = new Set([...merged.values()].filter((row) => !listed.has(row)).map(groupOf));
  const groups = new Map<string, Row[]>();
  for (const row of listed) {
    if (partial.has(groupOf(row))) continue;
    const name = partial.size === 0 ? '' : groupOf(row);
    const group = groups.get(name) ?? [];
    group.push(row);
    groups.set(name, group);
  }
  for (const group of groups.values()) {
    const positions = group.map(({ position }) => position).sort((a, b) => a - b);
    group.forEach((row, index) => merged.set(keyOf(row), { ...row, position: positions[index] }));
  }
  return merged;
}

function stateOf(
  input: ReleaseInput,
  before: ReleaseRecord | undefined,
  now: string,
): ReleaseState {
  if (!before) return input.state ?? 'scheduled';
  // A calendar file is not kept in step with what has come out since it was written.
  if (before.state === 'published' && input.scheduledAt <= now) return 'published';
  if (input.state) return input.state;
  if (input.scheduledAt === before.scheduledAt) return before.state;
  const promised = before.previousScheduledAt ?? before.scheduledAt;
  return input.scheduledAt > promised ? 'postponed' : 'scheduled';
}

function mergeRelease(
  input: ReleaseInput,
  before: ReleaseRecord | undefined,
  { indicators, now }: Structure,
): ReleaseRecord {
  const state = stateOf(input, before, now);
  const indicatorIds = input.indicatorIds ?? before?.indicatorIds ?? [];
  const earlierTime = [before?.previousScheduledAt, before?.scheduledAt].find(
    (time) => time && time < input.scheduledAt,
  );
  const isAwaited = (id: string): boolean => {
    if (before?.scheduledAt === input.scheduledAt && before.indicatorIds.includes(id)) {
      return before.awaitedIds.includes(id);
    }
    return state !== 'published' && input.scheduledAt > (indicators.get(id)?.lastUpdated ?? now);
  };
  return {
    titleEn: '',
    ...before,
    ...givenFields(input),
    state,
    previousScheduledAt: state === 'scheduled' ? null : (earlierTime ?? null),
    indicatorIds,
    awaitedIds: indicatorIds.filter(isAwaited),
  };
}

/** The structure as it will be once checked items are published. */
export function mergeItems(published: Structure, items: Items): Structure {
  return {
    ...published,
    themes: mergeInOrder(
      published.themes,
      items.themes,
      (theme, position) => ({
        nameEn: '',
        icon: suggestThemeIcon(theme.id, theme.namePt, theme.nameEn ?? ''),
        position,
        ...givenFields(theme),
      }),
      () => '',
    ),
    subthemes: mergeInOrder(
      published.subthemes,
      items.subthemes,
      (subtheme, position) => ({ nameEn: '', position, ...givenFields(subtheme) }),
      ({ themeId }) => themeId,
    ),
    indicators: mergeInOrder(
      published.indicators,
      items.indicators,
      (indicator, position) => ({
        nameEn: '',
        definitionPt: '',
        definitionEn: '',
        unitEn: '',
        source: '',
        position,
        lastUpdated: published.now,
        latestPeriod: '',
        hasObservations: false,
        retiredAt: null,
        retiredReasonPt: '',
        retiredReasonEn: '',
        ...givenFields(indicator),
      }),
      ({ themeId, subthemeCode }) => keyOf({ themeId, code: subthemeCode }),
    ),
    publications: merge(published.publications, items.publications, (publication, before) => ({
      titleEn: '',
      ...before,
      ...givenFields(publication),
    })),
    releases: merge(published.releases, items.releases, (release, before) =>
      mergeRelease(release, before, published),
    ),
  };
}
