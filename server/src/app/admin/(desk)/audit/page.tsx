import { textOf } from '@miradouro/domain/language';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { optionsOf } from '../../../../components/form/options';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { Table } from '../../../../components/ui/table';
import { commonWords } from '../../../../components/words';
import type { AuditEntity, AuditVerb } from '../../../../lib/db/audit';
import { listAudit, type LoggedChange } from '../../../../lib/desk/audit-history';
import { staffPage } from '../../../../lib/staff/guard';
import type { Desk } from '../../../../lib/staff/visitor';
import { describeDetail } from './describe-detail';
import { auditWords } from './words';

function ChangeRow({ desk, change }: { desk: Desk; change: LoggedChange }): ReactNode {
  const words = auditWords[desk.language];
  const { actor, subject } = change;
  const name = textOf(change, 'name', desk.language);
  const [entity, verb] = change.action.split('.') as [AuditEntity, AuditVerb];
  const notes = [name !== subject && subject, describeDetail(change.detail, desk)];
  return (
    <tr>
      <td className="whitespace-nowrap text-muted tabular-nums">
        {desk.showTime(change.at, 'toTheSecond')}
      </td>
      <td className="min-w-[12em]">
        <p className="font-medium">{actor.name}</p>
        {actor.kind !== 'staff' && <p className="text-muted">{words.actors[actor.kind]}</p>}
      </td>
      <td className="w-full min-w-[18em] wrap-anywhere">
        {`${words.verbs[verb]} ${words.entities[entity].toLowerCase()} `}
        <strong className="font-semibold">{name}</strong>
        <p className="text-muted">{notes.filter(Boolean).join(' · ')}</p>
      </td>
    </tr>
  );
}

export default staffPage('editor', async (desk, { query }) => {
  const words = auditWords[desk.language];
  const { rows, paging } = await listAudit(query);
  const title = sectionWords[desk.language].audit;
  return (
    <Page
      title={title}
      intro={`${words.intro} ${commonWords[desk.language].timesIn(desk.timeZone)}`}
    >
      <Filters
        search={words.search}
        selects={[
          {
            name: 'actor',
            label: words.who,
            options: optionsOf({ '': words.anyone, ...words.actors }),
          },
          {
            name: 'entity',
            label: words.what,
            options: optionsOf({ '': words.anything, ...words.entities }),
          },
        ]}
      />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={History} title={words.none} hint={words.noneHint} />}
      >
        <Table label={title}>
          <thead>
            <tr>
              <th>{words.when}</th>
              <th>{words.who}</th>
              <th>{words.what}</th>
            </tr>
          </thead>
          <tbody>
            {rows.map((change) => (
              <ChangeRow key={change.id} desk={desk} change={change} />
            ))}
          </tbody>
        </Table>
      </PagedCard>
    </Page>
  );
});
