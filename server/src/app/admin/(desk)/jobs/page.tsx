import { Activity } from 'lucide-react';
import { optionsOf } from '../../../../components/form/options';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { commonWords } from '../../../../components/words';
import { DAYS_RUNS_ARE_KEPT, listJobRuns } from '../../../../lib/desk/job-history';
import { staffPage } from '../../../../lib/staff/guard';
import { RunRows } from './run-rows';
import { jobWords } from './words';

export default staffPage('editor', async (desk, { query }) => {
  const words = jobWords[desk.language];
  const { rows, paging } = await listJobRuns(query);
  return (
    <Page
      title={sectionWords[desk.language].jobs}
      intro={`${words.intro(DAYS_RUNS_ARE_KEPT)} ${commonWords[desk.language].timesIn(desk.timeZone)}`}
    >
      <Filters
        selects={[
          {
            name: 'job',
            label: words.job,
            options: optionsOf({ '': words.allJobs, ...words.jobs }),
          },
        ]}
        chips={{
          name: 'outcome',
          label: words.outcome,
          options: optionsOf({ '': words.allOutcomes, ...words.outcomes }),
        }}
      />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={Activity} title={words.none} hint={words.noneHint} />}
      >
        <RunRows desk={desk} runs={rows} />
      </PagedCard>
    </Page>
  );
});
