import type { Translated } from '@miradouro/domain/language';
import type { Queryable } from '../db/pool';
import { refuseAny } from '../problems';
import { draftContent, keyOf, type ReleaseInput } from './content';
import { EMBARGO_COLUMNS, type Embargo } from './embargo-guard';
import { timeWithZone } from './instant';
import { mergeItems } from './merge-items';
import { IS_NEW_PERIOD, releaseFinder } from './release-choice';
import type { ReleaseRecord, Structure } from './structure';

export async function embargoesOnReleases(db: Queryable, releaseIds: string[]): Promise<Embargo[]> {
  const { rows } = await db.query<Embargo>(
    `select ${EMBARGO_COLUMNS} from embargoes e where release_id = any($1) order by draft_id`,
    [releaseIds],
  );
  return rows;
}

function calendarFault(
  input: ReleaseInput,
  before: ReleaseRecord,
  now: string,
  mayAdvance: boolean,
): Translated | undefined {
  if (input.state === 'published') {
    return {
      en: 'It becomes published when that draft does.',
      pt: 'Fica publicada quando esse rascunho for publicado.',
    };
  }
  if (input.scheduledAt <= now) {
    return { en: 'It cannot move into the past.', pt: 'Não pode passar para uma data passada.' };
  }
  if (input.scheduledAt < before.scheduledAt && !mayAdvance) {
    return {
      en: "Only a publisher can bring it forward, in the desk's calendar.",
      pt: 'Só um publicador a pode antecipar, no calendário.',
    };
  }
  const isNewlyPostponed = input.state === 'postponed' && before.state !== 'postponed';
  if (!isNewlyPostponed || input.scheduledAt > before.scheduledAt) return undefined;
  return {
    en: 'To postpone it, give a later time, or the draft would still come out at this one.',
    pt: 'Para a adiar, indique uma hora posterior; caso contrário, o rascunho sairia na mesma a esta hora.',
  };
}

const SCHEDULED_FIGURES = `
  select ${EMBARGO_COLUMNS}, i.id as "indicatorId", max(c.period) as period
  from embargoes e join draft_observations c using (draft_id) join indicators i on i.id = c.indicator_id
  where e.state = 'scheduled' and e.due_at > $1 and draft_id is distinct from $2
    and c.alters and ${IS_NEW_PERIOD}
  group by 1, 2, 3, 4, 5 order by 1, 5`;

/** Refuses a calendar that leaves a scheduled figure ahead of its release, or without it. */
export async function guardScheduledFigures(
  db: Queryable,
  before: Structure,
  after: Structure,
  exceptDraftId?: number,
): Promise<void> {
  const { rows } = await db.query<Embargo & { indicatorId: string; period: string }>(
    SCHEDULED_FIGURES,
    [before.now, exceptDraftId],
  );
  const [releaseBefore, releaseAfter] = [releaseFinder(before), releaseFinder(after)];
  const messages = new Map<number, Translated>();
  for (const { draftId, title, releaseId, dueAt, indicatorId, period } of rows) {
    const [was, will] = [releaseBefore(indicatorId, period), releaseAfter(indicatorId, period)];
    const wasConfirmedEarly = was && was.scheduledAt > dueAt;
    const newDueAt = after.releases.get(releaseId ?? '')?.scheduledAt ?? dueAt;
    const isStranded = will ? will.scheduledAt > newDueAt : was !== undefined;
    if (wasConfirmedEarly || !isStranded || messages.has(draftId)) continue;
    const time = timeWithZone(newDueAt, before.timeZone);
    messages.set(draftId, {
      en: `The draft "${title}" would still publish ${indicatorId} ${period} at ${time}, against the calendar. A publisher must first tie that draft to the right release, or cancel its publication.`,
      pt: `O rascunho «${title}» publicaria na mesma ${indicatorId} ${period} em ${time}, contrariando o calendário. Um publicador tem primeiro de o associar à divulgação certa ou de cancelar a sua publicação.`,
    });
  }
  refuseAny([...messages.values()].map((message) => ({ message })));
}

interface CalendarChange {
  /** Whether it may bring forward a release that a draft waits for. */
  mayAdvance?: boolean;
  /** The draft that brings the change. Its own time is the publisher's to confirm. */
  draftId?: number;
}

/** Refuses changes to the calendar that would let a waiting draft out early. */
export async function guardCalendar(
  db: Queryable,
  releases: ReleaseInput[],
  published: Structure,
  { mayAdvance = false, draftId }: CalendarChange = {},
): Promise<void> {
  if (releases.length === 0) return;
  const embargoes = await embargoesOnReleases(db, releases.map(keyOf));
  refuseAny(
    releases.flatMap((input) => {
      const embargo = embargoes.find(({ releaseId }) => releaseId === input.id);
      const before = published.releases.get(input.id);
      if (!embargo || !before || embargo.dueAt <= published.now) return [];
      const fault = calendarFault(input, before, published.now, mayAdvance);
      if (!fault) return [];
      const message = {
        en: `The draft "${embargo.title}" is under embargo until the release "${input.id}". ${fault.en}`,
        pt: `O rascunho «${embargo.title}» está sob embargo até à divulgação «${input.id}». ${fault.pt}`,
      };
      return [{ origin: input.origin, field: 'scheduledAt', message }];
    }),
  );
  await guardScheduledFigures(
    db,
    published,
    mergeItems(published, draftContent({ releases })),
    draftId,
  );
}
