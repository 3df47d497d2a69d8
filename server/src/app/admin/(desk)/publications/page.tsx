import { textOf } from '@miradouro/domain/language';
import { BookOpen, Plus } from 'lucide-react';
import { FormDialog } from '../../../../components/form/form-dialog';
import { themeFilter } from '../../../../components/form/options';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { Pill } from '../../../../components/ui/pill';
import { IconTile, Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listPublications, listThemes } from '../../../../lib/desk/catalogue';
import { staffPage } from '../../../../lib/staff/guard';
import { addPublication } from './actions';
import { PublicationFields } from './publication-fields';
import { publicationWords } from './words';

export default staffPage('editor', async (desk, { query }) => {
  const { language, showTime } = desk;
  const words = publicationWords[language];
  const [{ rows, paging }, themes] = await Promise.all([listPublications(query), listThemes()]);
  const add = (
    <FormDialog
      label={words.add}
      icon={<Plus />}
      variant="primary"
      description={words.addHint}
      submit={commonWords[language].add}
      action={addPublication}
      needsPublisher
    >
      <PublicationFields desk={desk} />
    </FormDialog>
  );
  return (
    <Page
      title={sectionWords[language].publications}
      intro={words.intro}
      actions={add}
      needsPublisher
    >
      <Filters search={words.search} selects={[themeFilter(themes, language)]} />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={BookOpen} title={words.none} hint={words.noneHint} />}
      >
        <Rows>
          {rows.map((publication) => (
            <Row
              key={publication.id}
              href={`/admin/publications/${publication.id}`}
              leading={
                <IconTile>
                  <BookOpen />
                </IconTile>
              }
              title={textOf(publication, 'title', language)}
              detail={`${textOf(publication, 'theme', language)} · ${showTime(publication.publishedAt, 'day')}`}
            >
              {!publication.visible && <Pill tone="waiting">{words.waiting}</Pill>}
            </Row>
          ))}
        </Rows>
      </PagedCard>
    </Page>
  );
});
