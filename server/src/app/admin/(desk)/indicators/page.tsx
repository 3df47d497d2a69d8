import { formatValue } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { textOf, unitOf, type Language } from '@miradouro/domain/language';
import { ChartLine, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { TextField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/form-dialog';
import { optionsOf, themeFilter } from '../../../../components/form/options';
import { sectionWords } from '../../../../components/shell/sections';
import { EmptyState } from '../../../../components/ui/empty-state';
import { Filters } from '../../../../components/ui/filters';
import { Page } from '../../../../components/ui/page';
import { PagedCard } from '../../../../components/ui/paged-card';
import { Pill } from '../../../../components/ui/pill';
import { Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listIndicators, listThemes, type ListedIndicator } from '../../../../lib/desk/catalogue';
import { staffPage } from '../../../../lib/staff/guard';
import { addIndicator } from './actions';
import { IndicatorFields } from './indicator-fields';
import { indicatorWords } from './words';

function Latest({
  indicator,
  language,
}: {
  indicator: ListedIndicator;
  language: Language;
}): ReactNode {
  const words = indicatorWords[language];
  const { latestValue: value, latestStatus: status, latestPeriod } = indicator.headline;
  if (indicator.retired) return <Pill tone="neutral">{words.retired}</Pill>;
  if (!latestPeriod) return <Pill tone="waiting">{words.noFigures}</Pill>;
  const { text, marker } = formatValue({ value, status }, indicator.decimals, language);
  const facts = [marker, unitOf(indicator, language), formatPeriod(latestPeriod, language)];
  return (
    <p className="text-sm text-muted">
      <span className="text-base font-semibold text-text tabular-nums">{text}</span>{' '}
      {facts.filter(Boolean).join(' · ')}
    </p>
  );
}

export default staffPage('editor', async ({ language }, { query }) => {
  const [words, common] = [indicatorWords[language], commonWords[language]];
  const [{ rows, paging }, themes] = await Promise.all([listIndicators(query), listThemes()]);
  const add = (
    <FormDialog
      label={words.add}
      icon={<Plus />}
      variant="primary"
      description={words.addHint}
      submit={common.add}
      action={addIndicator}
      needsPublisher
    >
      <IndicatorFields language={language} />
      <TextField name="id" label={common.code} hint={common.codeHint} />
    </FormDialog>
  );
  return (
    <Page
      title={sectionWords[language].indicators}
      intro={words.intro}
      actions={add}
      needsPublisher
    >
      <Filters
        search={words.search}
        selects={[themeFilter(themes, language)]}
        chips={{
          name: 'state',
          label: words.state,
          options: optionsOf({ '': common.all, retired: words.retiredOnes }),
        }}
      />
      <PagedCard
        paging={paging}
        empty={<EmptyState icon={ChartLine} title={words.none} hint={words.noneHint} />}
      >
        <Rows>
          {rows.map((indicator) => (
            <Row
              key={indicator.id}
              href={`/admin/indicators/${indicator.id}`}
              title={textOf(indicator, 'name', language)}
              detail={`${textOf(indicator, 'theme', language)} · ${indicator.id}`}
            >
              <Latest indicator={indicator} language={language} />
            </Row>
          ))}
        </Rows>
      </PagedCard>
    </Page>
  );
});
