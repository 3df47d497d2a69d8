import { textOf } from '@miradouro/domain/language';
import { CalendarClock, PencilLine, Repeat } from 'lucide-react';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { FieldRow, SelectField, TextField } from '../../../../../components/form/fields';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { optionsOf } from '../../../../../components/form/options';
import { TimeField } from '../../../../../components/form/time-field';
import { Card } from '../../../../../components/ui/card';
import { Page } from '../../../../../components/ui/page';
import { commonWords } from '../../../../../components/words';
import { editionOf } from '../../../../../lib/publishing/edition';
import { findRecord, type ReleaseRecord } from '../../../../../lib/publishing/structure';
import { staffPage } from '../../../../../lib/staff/guard';
import type { Desk } from '../../../../../lib/staff/visitor';
import { bringForward, deleteRelease, editRelease, postpone, repeat } from '../actions';
import { ReleaseFields } from '../release-fields';
import { calendarWords } from '../words';

function Steps({ desk, release }: { desk: Desk; release: ReleaseRecord }): ReactNode {
  const words = calendarWords[desk.language];
  const change = { values: { id: release.id }, needsPublisher: true };
  const newTime = (
    <TimeField
      desk={desk}
      name="scheduledAt"
      label={words.newTime}
      defaultValue={release.scheduledAt}
    />
  );
  return (
    <div className="flex flex-wrap gap-2">
      {release.state !== 'published' && (
        <>
          <FormDialog
            {...change}
            label={words.postpone}
            icon={<CalendarClock />}
            variant="primary"
            description={words.postponeHint}
            action={postpone}
          >
            {newTime}
          </FormDialog>
          <FormDialog
            {...change}
            label={words.advance}
            description={words.advanceHint}
            action={bringForward}
          >
            {newTime}
          </FormDialog>
        </>
      )}
      <FormDialog
        {...change}
        label={words.repeat}
        icon={<Repeat />}
        description={words.repeatHint}
        action={repeat}
      >
        <FieldRow>
          <SelectField
            name="everyMonths"
            label={words.every}
            options={optionsOf(words.intervals)}
          />
          <TextField name="times" label={words.times} inputMode="numeric" />
        </FieldRow>
      </FormDialog>
      <FormDialog
        {...change}
        label={words.remove}
        variant="danger"
        description={words.removeHint}
        action={deleteRelease}
      />
    </div>
  );
}

export default staffPage<{ id: string }>('editor', async (desk, { params: { id } }) => {
  const { language, showTime } = desk;
  const [words, common] = [calendarWords[language], commonWords[language]];
  const release = (await findRecord('releases', id)) ?? notFound();
  const { scheduledAt, previousScheduledAt } = release;
  const facts = [
    words.states[release.state],
    `${showTime(scheduledAt, 'fullDay')}, ${showTime(scheduledAt, 'time')} (${desk.timeZone})`,
    previousScheduledAt && words.was(showTime(previousScheduledAt)),
  ];
  return (
    <Page
      back="calendar"
      title={textOf(release, 'title', language)}
      intro={facts.filter(Boolean).join(' · ')}
      needsPublisher
    >
      <Steps desk={desk} release={release} />
      <Card title={common.details} icon={PencilLine} padded>
        <Form
          action={editRelease}
          values={{ id, edition: editionOf(release) }}
          submit={common.save}
          needsPublisher
        >
          <ReleaseFields desk={desk} release={release} />
        </Form>
      </Card>
    </Page>
  );
});
