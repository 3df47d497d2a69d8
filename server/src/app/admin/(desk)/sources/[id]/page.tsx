import { formatPeriod } from '@miradouro/domain/figures/period';
import { textOf } from '@miradouro/domain/language';
import { Activity, ChartLine, RadioTower } from 'lucide-react';
import { notFound } from 'next/navigation';
import { KeepFresh } from '../../../../../components/keep-fresh';
import { sectionWords } from '../../../../../components/shell/sections';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Link } from '../../../../../components/ui/link';
import { Notice } from '../../../../../components/ui/notice';
import { Page } from '../../../../../components/ui/page';
import { Pill } from '../../../../../components/ui/pill';
import { Row, Rows } from '../../../../../components/ui/rows';
import { recentRuns } from '../../../../../lib/desk/job-history';
import { requestFor } from '../../../../../lib/fetchers/fetchers';
import { matchTargets } from '../../../../../lib/sources/match-targets';
import { getSource } from '../../../../../lib/sources/store';
import { staffPage } from '../../../../../lib/staff/guard';
import { RunRows } from '../../jobs/run-rows';
import { SourceState } from '../source-state';
import { sourceWords } from '../words';
import { SourceActions } from './source-actions';

export default staffPage<{ id: string }>('editor', async (desk, { params }) => {
  const { language, showTime } = desk;
  const words = sourceWords[language];
  const source = (await getSource(Number(params.id))) ?? notFound();
  const { name, links, automatic, checkedAt, message, reviewDraftId } = source;
  const [targets, runs] = await Promise.all([
    matchTargets(links.map(({ indicatorId }) => indicatorId)),
    recentRuns('source', name),
  ]);
  const facts = [
    [words.onChange, automatic ? words.automatic : words.reviewed],
    [words.lastCheck, checkedAt ? showTime(checkedAt) : words.states.unchecked],
    [words.nextCheck, source.paused ? words.states.paused : showTime(source.dueAt)],
  ];
  return (
    <Page
      back="sources"
      title={name}
      intro={<span className="break-all">{requestFor(source.query).url.href}</span>}
      actions={<SourceActions {...{ source, language }} mayEdit={desk.canPublish || !automatic} />}
      needsPublisher={automatic}
    >
      <KeepFresh />
      <Card
        title={words.status}
        icon={RadioTower}
        aside={<SourceState {...{ source, language }} />}
        padded
      >
        <dl className="flex flex-wrap gap-x-12 gap-y-3">
          {facts.map(([term, fact]) => (
            <div key={term} className="min-w-0">
              <dt className="eyebrow">{term}</dt>
              <dd>{fact}</dd>
            </div>
          ))}
        </dl>
        {message && source.state !== 'working' && (
          <Notice problem>
            <p className="whitespace-pre-line">{message[language]}</p>
          </Notice>
        )}
        {reviewDraftId && (
          <Button asChild variant="primary" className="self-start">
            <Link href={`/admin/drafts/${reviewDraftId}`}>{words.openDraft}</Link>
          </Button>
        )}
      </Card>
      <Card title={sectionWords[language].indicators} icon={ChartLine}>
        <Rows>
          {links.map(({ indicatorId, label, unit, lastPeriod }) => {
            const target = targets.find(({ id }) => id === indicatorId);
            return (
              <Row
                key={indicatorId}
                href={target && `/admin/indicators/${indicatorId}`}
                title={target ? textOf(target, 'name', language) : indicatorId}
                detail={[label, unit, lastPeriod && words.upTo(formatPeriod(lastPeriod, language))]
                  .filter(Boolean)
                  .join(' · ')}
              >
                {!target && <Pill tone="neutral">{words.notPublic}</Pill>}
              </Row>
            );
          })}
        </Rows>
      </Card>
      {runs.length > 0 && (
        <Card title={words.runs} icon={Activity}>
          <RunRows desk={desk} runs={runs.map((run) => ({ ...run, subject: '' }))} />
        </Card>
      )}
    </Page>
  );
});
