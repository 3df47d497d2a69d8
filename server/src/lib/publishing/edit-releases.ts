import { tz } from '@date-fns/tz';
import { addMonths, isWeekend, nextMonday } from 'date-fns';
import { recordAudit, type Actor } from '../db/audit';
import { refuse, refuseAny } from '../problems';
import { embargoesOnReleases, guardScheduledFigures } from './calendar-guard';
import type { ReleaseInput } from './content';
import { applyItems, editStructure, existing, saveItem, type SaveOptions } from './edit-items';
import { checkFields, wholeNumber } from './field-rules';
import { toInstant, wallTime } from './instant';
import { shiftTitle } from './shift-title';
import type { ReleaseRecord } from './structure';
import { TIME_HAS_PASSED } from './words';

export interface Repetition {
  everyMonths: number;
  times: number;
}

const REPETITION_RULES = {
  everyMonths: wholeNumber({ en: 'interval in months', pt: 'intervalo em meses' }, 1, 12),
  times: wholeNumber({ en: 'number of repeats', pt: 'número de repetições' }, 1, 60),
};

export function saveRelease(release: ReleaseInput, options: SaveOptions): Promise<void> {
  return saveItem('releases', release, options);
}

/** At the same local time. A weekday's release that would fall on a weekend moves to Monday. */
function repeatOf(release: ReleaseRecord, months: number, timeZone: string): ReleaseInput {
  const local = { in: tz(timeZone) };
  const { id, titlePt, titleEn, themeId, indicatorIds } = release;
  const first = release.previousScheduledAt ?? release.scheduledAt;
  const sameDay = addMonths(first, months, local);
  const time = isWeekend(sameDay) && !isWeekend(first, local) ? nextMonday(sameDay) : sameDay;
  const stem = id.replace(/-\d{4}-\d\d(-\d\d)?$/, '').slice(0, 72);
  return {
    id: `${stem}-${wallTime(sameDay, timeZone).slice(0, 7)}`,
    titlePt: shiftTitle(titlePt, months, 'pt'),
    titleEn: shiftTitle(titleEn, months, 'en'),
    themeId,
    indicatorIds,
    scheduledAt: time.toISOString(),
  };
}

/** Adds later copies of a release, but for months that have theirs, and gives their codes. */
export function repeatRelease(id: string, repetition: Repetition, actor: Actor): Promise<string[]> {
  return editStructure(async (change, published) => {
    const release = existing(published, 'releases', id);
    refuseAny(checkFields(repetition, REPETITION_RULES));
    const releases = Array.from({ length: repetition.times }, (_, index) =>
      repeatOf(release, (index + 1) * repetition.everyMonths, published.timeZone),
    ).filter((repeat) => !published.releases.has(repeat.id));
    await applyItems(change, published, { releases });
    for (const repeat of releases) {
      await recordAudit(change.db, { actor, action: 'release.added', subject: repeat.id });
    }
    return releases.map((repeat) => repeat.id);
  });
}

/** Moves a release, and the embargo of the drafts tied to it, to a later time. */
export function postponeRelease(id: string, time: string, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    const { titlePt, themeId, state, scheduledAt: from } = existing(published, 'releases', id);
    if (state === 'published') {
      refuse({ en: 'This release is already published.', pt: 'Esta divulgação já foi publicada.' });
    }
    const field = 'scheduledAt';
    const scheduledAt = toInstant(time, published.timeZone, field);
    if (scheduledAt <= published.now) refuseAny([{ field, message: TIME_HAS_PASSED }]);
    if (scheduledAt <= from) {
      const message = {
        en: 'Choose a time later than the present one.',
        pt: 'Escolha uma hora posterior à que está marcada.',
      };
      refuseAny([{ field, message }]);
    }
    await applyItems(change, published, {
      releases: [{ id, titlePt, themeId, scheduledAt, state: 'postponed' }],
    });
    const detail = { from, to: scheduledAt };
    await recordAudit(change.db, { actor, action: 'release.postponed', subject: id, detail });
  });
}

export function removeRelease(id: string, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    existing(published, 'releases', id);
    const [embargo] = await embargoesOnReleases(change.db, [id]);
    if (embargo) {
      refuse({
        en: `The draft "${embargo.title}" waits for this release. A publisher must first give it another time, or cancel its publication.`,
        pt: `O rascunho «${embargo.title}» aguarda esta divulgação. Um publicador tem primeiro de lhe dar outra hora ou de cancelar a sua publicação.`,
      });
    }
    const releases = new Map([...published.releases].filter(([key]) => key !== id));
    await guardScheduledFigures(change.db, published, { ...published, releases });
    await change.db.query('delete from releases where id = $1', [id]);
    change.isPublic = true;
    await recordAudit(change.db, { actor, action: 'release.removed', subject: id });
  });
}
