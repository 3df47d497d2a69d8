import type { ReactNode } from 'react';
import { FieldRow, TextArea, TextField } from '../../../../../components/form/fields';
import { FormDialog } from '../../../../../components/form/form-dialog';
import type { ButtonVariant } from '../../../../../components/ui/button';
import { commonWords } from '../../../../../components/words';
import { DropZone } from '../upload/drop-zone';
import { describe, discard } from './actions';
import { decisionWords } from './decision-words';
import type { Review } from './review';

export function ReasonFields({ desk, preview, isCorrection }: Review): ReactNode {
  const words = decisionWords[desk.language];
  const { pt, en } = preview.draft.reason;
  const field = { rows: 3, optional: !isCorrection };
  return (
    <FieldRow>
      <TextArea {...field} name="reasonPt" label={words.reasonPt} lang="pt" defaultValue={pt} />
      <TextArea {...field} name="reasonEn" label={words.reasonEn} lang="en" defaultValue={en} />
    </FieldRow>
  );
}

export function HeadingDialog({
  label,
  variant,
  ...review
}: Review & { label: string; variant?: ButtonVariant }): ReactNode {
  const { language } = review.desk;
  const words = decisionWords[language];
  const { id, title } = review.preview.draft;
  return (
    <FormDialog
      label={label}
      variant={variant}
      description={words.renameHint}
      submit={commonWords[language].save}
      action={describe}
      values={{ id: String(id) }}
    >
      <TextField name="title" label={words.title} defaultValue={title} />
      <ReasonFields {...review} />
    </FormDialog>
  );
}

/** What any member of staff may do to a draft that is not under embargo. */
export function EditTools(review: Review): ReactNode {
  const words = decisionWords[review.desk.language];
  const { id } = review.preview.draft;
  return (
    <>
      <DropZone draftId={id} />
      <div className="flex flex-wrap justify-between gap-2">
        <HeadingDialog {...review} label={words.rename} />
        <FormDialog
          label={words.discard}
          variant="danger"
          description={words.discardHint}
          action={discard}
          values={{ id: String(id) }}
        />
      </div>
    </>
  );
}
