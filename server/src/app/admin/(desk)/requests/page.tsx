import { REQUEST_STATUSES } from '@miradouro/domain/api/requests';
import { Inbox } from 'lucide-react';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { commonWords } from '../../../../components/words';
import { countRequests, listRequests } from '../../../../lib/desk/requests';
import { staffPage } from '../../../../lib/staff/guard';
import { RequestRows } from './request-rows';
import { requestWords } from './words';

export default staffPage('editor', async (desk, { query }) => {
  const words = requestWords[desk.language];
  const [{ rows, paging }, counts] = await Promise.all([listRequests(query), countRequests()]);
  const options = [
    { value: '', label: commonWords[desk.language].all },
    ...REQUEST_STATUSES.map((value) => ({
      value,
      label: `${words.statuses[value]} · ${counts[value] ?? 0}`,
    })),
  ];
  return (
    <Page title={sectionWords[desk.language].requests} intro={words.intro}>
      <Filters search={words.search} chips={{ name: 'status', label: words.status, options }} />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={Inbox} title={words.none} hint={words.noneHint} />}
      >
        <RequestRows desk={desk} requests={rows} />
      </PagedCard>
    </Page>
  );
});
