import type { ReactNode } from 'react';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Link } from '../../../../../components/ui/link';
import { Notice } from '../../../../../components/ui/notice';
import { conflictCount } from '../../../../../lib/publishing/summary';
import { fieldLabel } from '../../audit/describe-detail';
import { override } from './actions';
import { decisionWords } from './decision-words';
import { HeadingDialog } from './edit-tools';
import { ReleaseLines } from './release-lines';
import type { Review } from './review';

const LINES_SHOWN = 10;

function Conflicts({ desk: { language }, preview }: Review): ReactNode {
  const words = decisionWords[language];
  const { draft } = preview;
  const summary = draft.summary ?? preview.summary;
  if (conflictCount(summary) === 0) return null;
  return (
    <Notice problem>
      <p>{words.conflicts(conflictCount(summary))}</p>
      {summary.itemConflicts.slice(0, LINES_SHOWN).map(({ key, field }, index) => (
        <p key={index} className="font-semibold">{`${key} · ${fieldLabel(field, language)}`}</p>
      ))}
      {draft.dueAt && <p>{words.conflictsLocked}</p>}
      {draft.state === 'open' && (
        <div className="-mb-2 -ml-4">
          <FormDialog
            label={words.override}
            variant="quiet"
            description={words.overrideHint}
            action={override}
            values={{ id: String(draft.id) }}
          />
        </div>
      )}
    </Notice>
  );
}

/** What staff should know about a draft before they read its figures. */
export function Notices(review: Review): ReactNode {
  const { language, showTime, canPublish } = review.desk;
  const { draft, problems, overlaps, releasesAhead } = review.preview;
  const words = decisionWords[language];
  const isOpen = draft.state === 'open';
  const { pt, en } = draft.reason;
  return (
    <>
      {draft.state === 'failed' && <Notice problem>{words.failed}</Notice>}
      {problems.length > 0 && (
        <Notice problem>
          <p className="font-semibold">{words.misfit}</p>
          {problems.slice(0, LINES_SHOWN).map(({ message }, index) => (
            <p key={index}>{message[language]}</p>
          ))}
        </Notice>
      )}
      <Conflicts {...review} />
      {draft.state !== 'published' &&
        overlaps.map(({ draftId, title, count, example, dueAt }) => (
          <Notice key={draftId}>
            <p>
              {words.overlap(count, example, showTime(dueAt))}{' '}
              <Link href={`/admin/drafts/${draftId}`} className="link">
                {title}
              </Link>
            </p>
          </Notice>
        ))}
      {isOpen && releasesAhead.length > 0 && (
        <Notice>
          <p>{words.belongsTo}</p>
          <ReleaseLines {...review} />
        </Notice>
      )}
      {isOpen && review.isCorrection && !(pt && en) && (
        <Notice>
          <p>{words.needsReason}</p>
          <div className="-mb-2 -ml-4">
            <HeadingDialog {...review} label={words.giveReason} variant="quiet" />
          </div>
        </Notice>
      )}
      {pt && (
        <Notice>
          <p className="font-semibold">{words.reason}</p>
          <p lang="pt">{pt}</p>
          <p lang="en" className="empty:hidden">
            {en}
          </p>
        </Notice>
      )}
      {isOpen && !canPublish && <Notice>{words.waitsForPublisher}</Notice>}
    </>
  );
}
