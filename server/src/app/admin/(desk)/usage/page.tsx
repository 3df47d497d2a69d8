import { USAGE_ACTIONS, type UsageAction } from '@miradouro/domain/api/usage';
import { formatNumber } from '@miradouro/domain/figures/format';
import { textOf, type Language } from '@miradouro/domain/language';
import { ChartLine, Download, Eye } from 'lucide-react';
import type { ReactNode } from 'react';
import { sectionWords } from '../../../../components/shell/sections';
import { Card } from '../../../../components/ui/card';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Link } from '../../../../components/ui/link';
import { Page } from '../../../../components/ui/page';
import { StatTile, StatTiles } from '../../../../components/ui/stat-tile';
import { Table } from '../../../../components/ui/table';
import { timeShower } from '../../../../lib/desk/clock';
import { dailyUsage, mostUsed } from '../../../../lib/desk/usage';
import { staffPage } from '../../../../lib/staff/guard';
import { UsageChart } from './usage-chart';
import { usageWords } from './words';

const PERIODS_IN_DAYS = [30, 90, 365] as const;
const LOOKS = {
  open: { icon: Eye, tint: 'text-accent' },
  export: { icon: Download, tint: 'text-series-2' },
};

interface RankingProps {
  action: UsageAction;
  days: number;
  language: Language;
}

async function Ranking({ action, days, language }: RankingProps): Promise<ReactNode> {
  const words = usageWords[language];
  const { icon, tint } = LOOKS[action];
  const indicators = await mostUsed(action, days);
  const highest = indicators[0]?.count;
  return (
    <Card title={words.rankings[action]} icon={icon}>
      {highest === undefined ? (
        <EmptyState icon={icon} title={words.none} hint={words.noneHint} />
      ) : (
        <Table label={words.rankings[action]}>
          <thead>
            <tr>
              <th>{words.indicator}</th>
              <th className="figure">{words.times}</th>
            </tr>
          </thead>
          <tbody>
            {indicators.map((indicator) => (
              <tr key={indicator.id}>
                <th scope="row" className="w-full">
                  <Link
                    href={`/admin/indicators/${indicator.id}`}
                    className="block hover:underline"
                  >
                    {textOf(indicator, 'name', language)}
                    <span
                      className={`mt-1.5 block h-1 rounded-full bg-current ${tint}`}
                      style={{ width: `${(100 * indicator.count) / highest}%` }}
                    />
                  </Link>
                </th>
                <td className="figure font-semibold">
                  {formatNumber(indicator.count, 0, language)}
                </td>
              </tr>
            ))}
          </tbody>
        </Table>
      )}
    </Card>
  );
}

export default staffPage('editor', async ({ language }, { query }) => {
  const words = usageWords[language];
  const days =
    PERIODS_IN_DAYS.find((length) => length === Number(query.days)) ?? PERIODS_IN_DAYS[0];
  const usage = await dailyUsage(days);
  const total = (action: UsageAction): number => usage.reduce((sum, day) => sum + day[action], 0);
  const showDay = timeShower('UTC', language);
  const options = PERIODS_IN_DAYS.map((length) => ({
    value: String(length),
    label: words.lastDays(length),
  }));
  return (
    <Page
      title={sectionWords[language].usage}
      intro={words.intro}
      actions={<Filters chips={{ name: 'days', label: words.period, options }} />}
    >
      <StatTiles>
        {USAGE_ACTIONS.map((action) => (
          <StatTile
            key={action}
            {...LOOKS[action]}
            label={words.totals[action]}
            value={formatNumber(total(action), 0, language)}
          />
        ))}
      </StatTiles>
      <Card title={words.byDay} icon={ChartLine} padded>
        <UsageChart
          days={usage.map((counts) => ({ ...counts, day: showDay(counts.day, 'shortDay') }))}
        />
      </Card>
      <div className="grid items-start gap-4 md:grid-cols-2">
        {USAGE_ACTIONS.map((action) => (
          <Ranking key={action} action={action} days={days} language={language} />
        ))}
      </div>
    </Page>
  );
});
