import type { Translated } from '@miradouro/domain/language';
import {
  draftContent,
  type DraftContent,
  type ObservationInput,
} from '@miradouro/server/lib/publishing/content';
import { beforePostponement, releaseOf } from './calendar';
import { SAMPLE_CASES } from './cases';
import { sampleContent } from './content';
import { definitionsIn, SURVEYS } from './definitions';
import { PLACES } from './region';
import { latestPeriod, morningAfter } from './timetable';

export interface Edition {
  title: string;
  content: DraftContent;
  reason?: Translated;
  /** Left out for what is published now. */
  at?: Date;
}
type PastEdition = Edition & { at: Date };

const LATE_REPLIES = {
  pt: 'O valor definitivo inclui respostas que chegaram depois do prazo.',
  en: 'The final figure includes replies that arrived after the deadline.',
};
const NEW_TAX_RECORDS = {
  pt: 'Novos dados fiscais melhoraram a estimativa das rendas recebidas pelas famílias.',
  en: 'New tax records improved the estimate of the rents that households receive.',
};

function firstEstimate(row: ObservationInput): ObservationInput {
  return { ...row, value: (Number(row.value) * 0.988).toFixed(0), status: 'provisional' };
}

/** Each survey's last release: its newest period, and the `confirmed` figures of its indicators. */
function lastReleases(
  rows: ObservationInput[],
  confirmed: ObservationInput[],
  today: Date,
): PastEdition[] {
  return SURVEYS.map((survey, index) => {
    const latest = latestPeriod(survey, today);
    const { titlePt, scheduledAt } = releaseOf(survey, latest);
    const codes = new Set(
      definitionsIn(survey).flatMap(({ id }) => PLACES.map(({ codeSuffix }) => id + codeSuffix)),
    );
    const observations = [...confirmed, ...rows.filter(({ period }) => period === latest)].filter(
      ({ indicatorId }) => codes.has(indicatorId),
    );
    // No two publications can share a millisecond.
    const at = new Date(Date.parse(scheduledAt) + index + 1);
    return { title: titlePt, at, reason: LATE_REPLIES, content: draftContent({ observations }) };
  });
}

/** The publications that lead to `sampleContent(today)`, oldest first. */
export function sampleHistory(today: Date, copies: number): Edition[] {
  const { observations, publications, releases, ...catalog } = sampleContent(today, copies);
  const seriesOf = (code: string): ObservationInput[] =>
    observations.filter(({ indicatorId }) => indicatorId === code);
  const confirmed = seriesOf(SAMPLE_CASES.longMonthly).slice(-2, -1);
  const corrected = seriesOf(SAMPLE_CASES.revised).filter(({ period }) =>
    ['2022', '2023'].includes(period),
  );

  const updates: PastEdition[] = [
    ...lastReleases(observations, confirmed, today),
    {
      title: 'Revisão do rendimento das famílias',
      at: morningAfter(today, -20),
      reason: NEW_TAX_RECORDS,
      content: draftContent({ observations: corrected }),
    },
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
  const updated = new Set(updates.flatMap(({ content }) => content.observations));
  const backSeries = observations
    .filter((row) => !updated.has(row))
    .concat([...confirmed, ...corrected].map(firstEstimate));

  return [
    {
      title: 'Séries históricas',
      at: morningAfter(today, -400),
      content: draftContent({ ...catalog, observations: backSeries }),
    },
    ...updates,
    {
      title: 'Calendário provisório',
      content: draftContent({ releases: [beforePostponement(today)] }),
    },
    { title: 'Calendário e publicações', content: draftContent({ publications, releases }) },
  ];
}
