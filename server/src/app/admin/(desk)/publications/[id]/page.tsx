import { textOf } from '@miradouro/domain/language';
import { ExternalLink, PencilLine } from 'lucide-react';
import { notFound } from 'next/navigation';
import { Form } from '../../../../../components/form/form';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Page } from '../../../../../components/ui/page';
import { commonWords } from '../../../../../components/words';
import { editionOf } from '../../../../../lib/publishing/edition';
import { findRecord } from '../../../../../lib/publishing/structure';
import { staffPage } from '../../../../../lib/staff/guard';
import { deletePublication, editPublication } from '../actions';
import { PublicationFields } from '../publication-fields';
import { publicationWords } from '../words';

export default staffPage<{ id: string }>('editor', async (desk, { params: { id } }) => {
  const [words, common] = [publicationWords[desk.language], commonWords[desk.language]];
  const publication = (await findRecord('publications', id)) ?? notFound();
  const change = { values: { id, edition: editionOf(publication) }, needsPublisher: true };
  const actions = (
    <>
      <Button asChild>
        <a href={publication.url} target="_blank" rel="noreferrer">
          <ExternalLink />
          {words.open}
        </a>
      </Button>
      <FormDialog
        {...change}
        label={words.remove}
        variant="danger"
        description={words.removeHint}
        action={deletePublication}
      />
    </>
  );
  return (
    <Page
      back="publications"
      title={textOf(publication, 'title', desk.language)}
      intro={id}
      actions={actions}
      needsPublisher
    >
      <Card title={common.details} icon={PencilLine} padded>
        <Form {...change} action={editPublication} submit={common.save}>
          <PublicationFields desk={desk} publication={publication} />
        </Form>
      </Card>
    </Page>
  );
});
