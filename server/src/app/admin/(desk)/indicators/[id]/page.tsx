import { textOf } from '@miradouro/domain/language';
import { PencilLine } from 'lucide-react';
import { notFound } from 'next/navigation';
import { FieldRow, TextArea } from '../../../../../components/form/fields';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Card } from '../../../../../components/ui/card';
import { Notice } from '../../../../../components/ui/notice';
import { Page } from '../../../../../components/ui/page';
import { commonWords } from '../../../../../components/words';
import { editionOf } from '../../../../../lib/publishing/edition';
import { findRecord } from '../../../../../lib/publishing/structure';
import { staffPage } from '../../../../../lib/staff/guard';
import { FigureLinks } from '../../drafts/values/figure-links';
import { editIndicator, restore, retire } from '../actions';
import { IndicatorFields } from '../indicator-fields';
import { indicatorWords } from '../words';

export default staffPage<{ id: string }>('editor', async ({ language, showTime }, { params }) => {
  const [words, common] = [indicatorWords[language], commonWords[language]];
  const indicator = (await findRecord('indicators', params.id)) ?? notFound();
  const { id, retiredAt } = indicator;
  const change = { values: { id, edition: editionOf(indicator) }, needsPublisher: true };
  const actions = retiredAt ? (
    <FormDialog
      {...change}
      label={words.restore}
      variant="primary"
      description={words.restoreHint}
      action={restore}
    />
  ) : (
    <FormDialog
      {...change}
      label={words.retire}
      variant="danger"
      description={words.retireHint}
      action={retire}
    >
      <FieldRow>
        <TextArea name="reasonPt" label={words.reasonPt} lang="pt" />
        <TextArea name="reasonEn" label={words.reasonEn} lang="en" />
      </FieldRow>
    </FormDialog>
  );
  return (
    <Page
      back="indicators"
      title={textOf(indicator, 'name', language)}
      intro={`${id} · ${words.updated(showTime(indicator.lastUpdated, 'day'))}`}
      actions={
        <>
          <FigureLinks indicatorId={id} language={language} />
          {actions}
        </>
      }
      needsPublisher
    >
      {retiredAt && (
        <Notice>
          {words.retiredOn(
            showTime(retiredAt, 'day'),
            textOf(indicator, 'retiredReason', language),
          )}
        </Notice>
      )}
      <Card title={common.details} icon={PencilLine} padded>
        <Form {...change} action={editIndicator} submit={common.save}>
          <IndicatorFields language={language} indicator={indicator} />
        </Form>
      </Card>
    </Page>
  );
});
