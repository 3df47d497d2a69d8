import { CalendarCheck, CalendarDays, ClockAlert, Inbox, TriangleAlert } from 'lucide-react';
import { KeepFresh } from '../../../components/keep-fresh';
import { sectionWords } from '../../../components/shell/sections';
import { Card } from '../../../components/ui/card';
import { EmptyState } from '../../../components/ui/empty-state';
import { Page } from '../../../components/ui/page';
import { StatTile, StatTiles } from '../../../components/ui/stat-tile';
import { commonWords } from '../../../components/words';
import { listReleases } from '../../../lib/desk/catalogue';
import { standingFailures } from '../../../lib/desk/job-history';
import { listRequests } from '../../../lib/desk/requests';
import { releaseReadiness } from '../../../lib/publishing/readiness';
import { staffPage } from '../../../lib/staff/guard';
import { ReleaseRows } from './calendar/release-rows';
import { calendarWords } from './calendar/words';
import { RunRows } from './jobs/run-rows';
import { DueReleases } from './overview/due-releases';
import { overviewWords } from './overview/words';
import { RequestRows } from './requests/request-rows';

const ROWS_SHOWN = 5;

export default staffPage('editor', async (desk) => {
  const { language, showTime, timeZone } = desk;
  const [words, calendar] = [overviewWords[language], calendarWords[language]];
  const [{ today, overdue }, releases, requests, failures] = await Promise.all([
    releaseReadiness(),
    listReleases({}),
    listRequests({ status: 'new' }),
    standingFailures(),
  ]);
  const due = new Set([...today, ...overdue].map(({ id }) => id));
  const comingUp = releases.rows.filter(({ id }) => !due.has(id)).slice(0, ROWS_SHOWN);
  const alarm = ({ length }: unknown[]) => ({
    value: String(length),
    tint: length > 0 ? 'text-failed' : 'text-series-4',
  });

  return (
    <Page
      title={sectionWords[language].overview}
      intro={`${showTime(new Date(), 'fullDay')} · ${commonWords[language].timesIn(timeZone)}`}
    >
      <KeepFresh />
      <StatTiles>
        <StatTile
          icon={CalendarCheck}
          label={words.today}
          value={String(today.length)}
          tint="text-accent"
          href="/admin/calendar"
        />
        <StatTile icon={ClockAlert} label={words.overdue} {...alarm(overdue)} />
        <StatTile
          icon={Inbox}
          label={words.newRequests}
          value={String(requests.paging.total)}
          tint="text-series-2"
          href="/admin/requests?status=new"
        />
        <StatTile
          icon={TriangleAlert}
          label={words.failedJobs}
          {...alarm(failures)}
          href="/admin/jobs?outcome=failed"
        />
      </StatTiles>
      {overdue.length > 0 && (
        <Card title={words.overdue} icon={ClockAlert}>
          <DueReleases desk={desk} releases={overdue} />
        </Card>
      )}
      <Card title={words.today} icon={CalendarCheck}>
        {today.length === 0 && (
          <EmptyState
            icon={CalendarCheck}
            title={words.nothingToday}
            hint={words.nothingTodayHint}
          />
        )}
        <DueReleases desk={desk} releases={today} />
      </Card>
      {failures.length > 0 && (
        <Card title={words.failedJobs} icon={TriangleAlert}>
          <RunRows desk={desk} runs={failures} />
        </Card>
      )}
      <div className="grid items-start gap-4 xl:grid-cols-2">
        <Card title={words.comingUp} icon={CalendarDays}>
          {comingUp.length === 0 && (
            <EmptyState icon={CalendarDays} title={calendar.none} hint={calendar.noneHint} />
          )}
          <ReleaseRows desk={desk} releases={comingUp} />
        </Card>
        <Card title={words.newRequests} icon={Inbox}>
          {requests.rows.length === 0 && (
            <EmptyState icon={Inbox} title={words.noRequests} hint={words.noRequestsHint} />
          )}
          <RequestRows desk={desk} requests={requests.rows.slice(0, ROWS_SHOWN)} />
        </Card>
      </div>
    </Page>
  );
});
