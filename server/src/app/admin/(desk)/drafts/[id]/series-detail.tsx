'use client';

import { NO_VALUE } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { figureWords } from '@miradouro/domain/figures/words';
import { textOf, type Language } from '@miradouro/domain/language';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { SelectField } from '../../../../../components/form/fields';
import { FormDialog } from '../../../../../components/form/form-dialog';
import { ChangeChart } from '../../../../../components/ui/change-chart';
import { Notice } from '../../../../../components/ui/notice';
import { Table } from '../../../../../components/ui/table';
import { useViewer } from '../../../../../components/viewer';
import type { SeriesReview } from '../../../../../lib/desk/draft-review';
import { formatUnrounded, spellFigure } from '../../../../../lib/desk/unrounded';
import type { ValueChange } from '../../../../../lib/publishing/preview';
import type { Slip } from '../../../../../lib/publishing/slips';
import { takeOut } from './actions';
import { previewWords } from './words';

// The table marks them all.
const SLIPS_EXPLAINED = 3;

function explainSlip(
  { period, kind, value, against }: Slip,
  decimals: number,
  language: Language,
): string {
  const show = (figure: number): string => formatUnrounded(figure, decimals, language);
  const compared = against
    ? `${show(against.value)} (${formatPeriod(against.period, language)})`
    : '';
  return `${formatPeriod(period, language)}: ${previewWords[language].slips[kind](show(value), compared)}`;
}

function showDifference(
  { published, drafted }: ValueChange,
  decimals: number,
  language: Language,
): string {
  if (!published || published.value === null || drafted.value === null) return NO_VALUE;
  const difference = new Big(drafted.value).minus(published.value).toNumber();
  return (difference > 0 ? '+' : '') + formatUnrounded(difference, decimals, language);
}

function outcomeOf({
  outcome,
  withdrawn,
  isCorrection,
}: ValueChange): keyof typeof previewWords.en.outcomes {
  if (outcome === 'revised' && withdrawn) return 'withdrawn';
  return isCorrection ? 'corrected' : outcome;
}

export function SeriesDetail({
  series,
  editableId,
}: {
  series: SeriesReview;
  editableId?: number;
}): ReactNode {
  const { language } = useViewer();
  const [words, figures] = [previewWords[language], figureWords[language]];
  const { decimals, slips } = series;
  const name = textOf(series, 'name', language);
  const changes = series.changes.toReversed();
  const slipped = new Set(slips.map(({ period }) => period));
  const periods = changes.map(({ drafted }) => ({
    value: drafted.period,
    label: formatPeriod(drafted.period, language),
  }));
  return (
    <div className="flex flex-col gap-3 px-4 pb-4">
      {slips.length > 0 && (
        <Notice>
          {slips.slice(-SLIPS_EXPLAINED).map((slip) => (
            <p key={slip.period}>{explainSlip(slip, decimals, language)}</p>
          ))}
        </Notice>
      )}
      <ChangeChart label={name} before={series.before} after={series.after} decimals={decimals} />
      <div className="rounded-card border border-hairline *:max-h-96">
        <Table label={name}>
          <thead>
            <tr>
              <th scope="col">{figures.period}</th>
              <th scope="col">{words.outcome}</th>
              {[words.published, words.drafted, words.difference].map((heading) => (
                <th key={heading} scope="col" className="figure">
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {changes.map((change) => {
              const { published, drafted } = change;
              return (
                <tr key={drafted.period}>
                  <th scope="row" className="whitespace-nowrap">
                    {formatPeriod(drafted.period, language)}
                  </th>
                  <td>
                    {words.outcomes[outcomeOf(change)]}
                    {slipped.has(drafted.period) && (
                      <span className="text-failed">{` · ${words.concerns.slip}`}</span>
                    )}
                  </td>
                  <td className="figure text-muted">
                    {published ? spellFigure(published, decimals, language) : NO_VALUE}
                  </td>
                  <td className="figure font-semibold">
                    {spellFigure(drafted, decimals, language)}
                  </td>
                  <td className="figure">{showDifference(change, decimals, language)}</td>
                </tr>
              );
            })}
          </tbody>
        </Table>
      </div>
      {editableId && (
        <div className="-mb-2 self-end">
          <FormDialog
            label={words.takeOutAll}
            variant="quiet"
            description={words.takeOutHint(name)}
            submit={words.takeOut}
            action={takeOut}
            values={{ id: String(editableId), kind: 'indicators', key: series.id }}
          >
            <SelectField
              name="period"
              label={words.what}
              required={false}
              defaultValue=""
              options={[{ value: '', label: words.wholeSeries }, ...periods]}
            />
          </FormDialog>
        </div>
      )}
    </div>
  );
}
