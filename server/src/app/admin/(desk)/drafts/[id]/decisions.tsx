import { formatNumber } from '@miradouro/domain/figures/format';
import { Clock, Send, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Notice } from '../../../../../components/ui/notice';
import { isChanged } from '../../../../../lib/desk/draft-review';
import { publish, schedule, unschedule } from './actions';
import { ApprovalFields } from './approval-fields';
import { decisionWords } from './decision-words';
import { ReasonFields } from './edit-tools';
import { EmbargoFields } from './embargo-fields';
import type { Review } from './review';
import { previewWords } from './words';

/** Repeats what is about to go out, and asks for what that needs. */
function Approval(review: Review): ReactNode {
  const { desk, preview, series, items } = review;
  const words = previewWords[desk.language];
  const counts: [string, number][] = [
    [words.views.changed, series.filter(isChanged).length],
    [words.totals.new, preview.summary.values.new],
    [words.totals.revised, preview.summary.values.revised],
    [words.views.items, items.length],
  ];
  const doubts = series.filter(({ concerns }) =>
    concerns.some((concern) => ['slip', 'blank', 'conflict'].includes(concern)),
  ).length;
  return (
    <>
      <Notice problem={doubts > 0}>
        <p>
          {counts
            .filter(([, count]) => count > 0)
            .map(([label, count]) => `${label}: ${formatNumber(count, 0, desk.language)}`)
            .join(' · ')}
        </p>
        {doubts > 0 && (
          <p className="font-semibold">{decisionWords[desk.language].doubts(doubts)}</p>
        )}
      </Notice>
      {review.isCorrection && <ReasonFields {...review} />}
      <ApprovalFields updatedAt={preview.draft.updatedAt} />
    </>
  );
}

/** What only a publisher may do to a draft. */
export function Decisions(review: Review): ReactNode {
  const words = decisionWords[review.desk.language];
  const { draft, releasesAhead } = review.preview;
  const isOpen = draft.state === 'open';
  const isEmpty = review.items.length === 0 && !review.series.some(isChanged);
  if (draft.state === 'published' || (isOpen && isEmpty)) return null;
  const values = { id: String(draft.id) };
  const cannotWait = review.isCorrection && releasesAhead.length === 0;
  return (
    <>
      <FormDialog
        label={isOpen ? words.schedule : words.reschedule}
        icon={<Clock />}
        variant={isOpen && !cannotWait ? 'primary' : 'secondary'}
        title={words.scheduleTitle}
        submit={words.scheduleTitle}
        description={words.scheduleHint}
        action={schedule}
        values={values}
      >
        <EmbargoFields {...review} />
        <Approval {...review} />
      </FormDialog>
      <FormDialog
        label={words.publish}
        icon={<Send />}
        variant={isOpen && cannotWait ? 'primary' : 'secondary'}
        description={words.publishHint}
        action={publish}
        values={values}
      >
        <Approval {...review} />
      </FormDialog>
      {!isOpen && (
        <FormDialog
          label={words.unschedule}
          icon={<Undo2 />}
          title={words.unscheduleTitle}
          description={words.unscheduleHint}
          action={unschedule}
          values={values}
        />
      )}
    </>
  );
}
