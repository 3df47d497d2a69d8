import { recordAudit } from '../db/audit';
import { guardCalendar } from './calendar-guard';
import { checkContent } from './check-content';
import { compareObservations } from './compare-values';
import type { DraftContent } from './content';
import { checkHeading, NO_REASON } from './draft-store';
import { guardHiddenPublications, guardItems } from './embargo-guard';
import { findWaiting, type Submission } from './find-waiting';
import { versionOf } from './gate';
import { changeGivingWay } from './give-way';
import { holdBack, type Waiting } from './hold-back';
import { mergeItems } from './merge-items';
import { refuseReversals } from './reversals';
import { loadStructure } from './structure';
import { auditCounts, summarise, type Summary } from './summary';
import { writeItems } from './write-items';
import { writeValues } from './write-values';

export type PublishStep = 'checking' | 'comparing' | 'publishing';

export interface PublishOptions extends Submission {
  /** When this was first published, for history that is loaded oldest first. */
  at?: Date;
  onStep?: (step: PublishStep) => void;
}

export interface PublishResult {
  /** The new catalog version, or null when nothing public changed. */
  version: string | null;
  /** What was published now. */
  summary: Summary;
  waiting: Waiting[];
}

/** Checks and publishes a content in one transaction, but for what an embargo holds back. */
export function publishContent(
  given: DraftContent,
  options: PublishOptions,
): Promise<PublishResult> {
  const { actor, title, reason = NO_REASON, onStep } = options;
  return changeGivingWay(async (change) => {
    const { db } = change;
    onStep?.('checking');
    checkHeading(options);
    const before = await loadStructure(db);
    const content = await checkContent(db, given, before);
    await guardCalendar(db, content.releases, before);
    await guardItems(db, content, before);
    if (!options.now) guardHiddenPublications(content, before);

    onStep?.('comparing');
    await compareObservations(db, content.observations);
    if (!reason.pt) await refuseReversals(db, content.observations);
    const mustWait = await findWaiting(db, content, before, options);

    onStep?.('publishing');
    const indicators = content.indicators.filter(({ id }) => !mustWait.indicatorEdits.has(id));
    const items = { ...content, indicators };
    const after = mergeItems(before, items);
    await writeItems(change, before, after);
    const waiting = await holdBack(db, mustWait, before, options);
    const summary = await summarise(db, items, before, after);
    await writeValues(change, summary, reason);
    const detail = auditCounts(summary);
    if (change.isPublic || Object.keys(detail).length > 0) {
      await recordAudit(db, { actor, action: 'draft.published', subject: title, detail });
    }
    return { version: change.isPublic ? versionOf(change) : null, summary, waiting };
  }, options.at);
}
