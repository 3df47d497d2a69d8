import { CalendarDays, Plus } from 'lucide-react';
import { FormDialog } from '../../../../components/form/form-dialog';
import { optionsOf, themeFilter } from '../../../../components/form/options';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { commonWords } from '../../../../components/words';
import { listReleases, listThemes } from '../../../../lib/desk/catalogue';
import { staffPage } from '../../../../lib/staff/guard';
import { addRelease } from './actions';
import { ReleaseFields } from './release-fields';
import { ReleaseRows } from './release-rows';
import { calendarWords } from './words';

export default staffPage('editor', async (desk, { query }) => {
  const { language } = desk;
  const [words, common] = [calendarWords[language], commonWords[language]];
  const [{ rows, paging }, themes] = await Promise.all([listReleases(query), listThemes()]);
  const add = (
    <FormDialog
      label={words.add}
      icon={<Plus />}
      variant="primary"
      description={words.addHint}
      submit={common.add}
      action={addRelease}
      needsPublisher
    >
      <ReleaseFields desk={desk} />
    </FormDialog>
  );
  return (
    <Page
      title={sectionWords[language].calendar}
      intro={`${words.intro} ${common.timesIn(desk.timeZone)}`}
      actions={add}
      needsPublisher
    >
      <Filters
        search={words.search}
        selects={[themeFilter(themes, language)]}
        chips={{ name: 'when', label: words.when, options: optionsOf(words.whens) }}
      />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={CalendarDays} title={words.none} hint={words.noneHint} />}
      >
        <ReleaseRows desk={desk} releases={rows} />
      </PagedCard>
    </Page>
  );
});
