import { FileSpreadsheet, Plus, RadioTower } from 'lucide-react';
import { sectionWords } from '../../../../components/shell/sections';
import { Button } from '../../../../components/ui/button';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Link } from '../../../../components/ui/link';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { IconTile, Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listSources } from '../../../../lib/sources/store';
import { staffPage } from '../../../../lib/staff/guard';
import { SourceState } from './source-state';
import { sourceWords } from './words';

export default staffPage('editor', async ({ language, showTime }, { query }) => {
  const words = sourceWords[language];
  const { rows, paging } = await listSources(query);
  const add = (
    <Button asChild variant="primary">
      <Link href="/admin/sources/new">
        <Plus />
        {words.add}
      </Link>
    </Button>
  );
  return (
    <Page title={sectionWords[language].sources} intro={words.intro} actions={add}>
      <Filters search={words.search} />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={RadioTower} title={words.none} hint={words.noneHint} />}
      >
        <Rows>
          {rows.map((source) => (
            <Row
              key={source.id}
              href={`/admin/sources/${source.id}`}
              leading={
                <IconTile>
                  {source.query.kind === 'file' ? <FileSpreadsheet /> : <RadioTower />}
                </IconTile>
              }
              title={source.name}
              detail={[
                source.host,
                commonWords[language].indicatorCount(source.links.length),
                source.automatic ? words.automatic : words.reviewed,
                source.checkedAt && words.checkedAt(showTime(source.checkedAt)),
              ]
                .filter(Boolean)
                .join(' · ')}
            >
              <SourceState {...{ source, language }} />
            </Row>
          ))}
        </Rows>
      </PagedCard>
    </Page>
  );
});
