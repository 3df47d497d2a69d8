import type { Observation } from '../api/observations';
import { defineWords, unitOf, type Language } from '../language';
import { roundTo } from './format';
import { headlineOf } from './headline';
import { formatHeadlineChange } from './headline-change';
import { PERIODS_PER_YEAR, periodPhrase, periodicityOf, type Periodicity } from './period';
import type { IndicatorSeries } from './presentation';
import { untilLatest } from './series';
import { figureInWords } from './spoken';

const summaryWords = defineWords({
  en: {
    empty: 'No value has been published yet.',
    latest: (figure: string, inPeriod: string) => `The value was ${figure} ${inPeriod}`,
    confidential: (inPeriod: string) => `The value ${inPeriod} is confidential.`,
    lastPublished: (figure: string, inPeriod: string) =>
      `The last one published was ${figure} ${inPeriod}.`,
    // These follow the change, so they say that the record is the value's.
    highest: 'This value is the highest',
    lowest: 'This value is the lowest',
    ofSeries: (inPeriod: string) => `in the series, which begins ${inPeriod}`,
  },
  pt: {
    empty: 'Ainda não foi publicado nenhum valor.',
    latest: (figure, inPeriod) => `O valor foi de ${figure} ${inPeriod}`,
    confidential: (inPeriod) => `O valor ${inPeriod} é confidencial.`,
    lastPublished: (figure, inPeriod) => `O último publicado foi de ${figure} ${inPeriod}.`,
    highest: 'É o valor mais alto',
    lowest: 'É o valor mais baixo',
    ofSeries: (inPeriod) => `da série, que começa ${inPeriod}`,
  },
});

/** How many periods a value must beat before that is worth a sentence. */
const NOTABLE_RUN: Record<Periodicity, number> = { annual: 3, quarterly: 4, monthly: 12 };

type Known = Observation & { value: number };

const isKnown = (observation: Observation): observation is Known => observation.value !== null;

/** Newest first, from the latest value back to the nearest gap, confidential value or break. */
function comparableRun(series: readonly Observation[]): Known[] {
  const run: Known[] = [];
  for (const observation of [...series].reverse()) {
    if (!isKnown(observation)) break;
    run.push(observation);
    if (observation.break) break;
  }
  return run;
}

function recordSentence(
  series: readonly Observation[],
  decimals: number,
  language: Language,
): string | null {
  const words = summaryWords[language];
  const [latest, ...earlier] = comparableRun(series);
  const [previous] = earlier;
  const [first] = series;
  if (!latest || !previous || !first) return null;

  // Values are compared as shown, so that the table never seems to contradict the sentence.
  const shown = roundTo(latest.value, decimals);
  const sideOf = ({ value }: Known): number => Math.sign(shown - roundTo(value, decimals));
  const side = sideOf(previous);
  const match = earlier.find((each) => sideOf(each) !== side);
  const beaten = match ? earlier.indexOf(match) : earlier.length;
  if (side === 0 || beaten < NOTABLE_RUN[periodicityOf(latest.period)]) return null;

  const claim = side > 0 ? words.highest : words.lowest;
  if (!match) {
    const isWholeSeries = beaten === series.length - 1;
    return isWholeSeries
      ? `${claim} ${words.ofSeries(periodPhrase('in', first.period, language))}.`
      : null;
  }
  const tiesOnlyWhenRounded = Math.sign(latest.value - match.value) === side;
  return tiesOnlyWhenRounded ? null : `${claim} ${periodPhrase('since', match.period, language)}.`;
}

/** One or two sentences on the latest value. They claim nothing across a gap, a confidential value or a break. */
export function summarise({ indicator, series }: IndicatorSeries, language: Language): string {
  const words = summaryWords[language];
  const observations = untilLatest(series.observations);
  const latest = observations.at(-1);
  if (!latest) return words.empty;

  const inPeriod = ({ period }: Observation): string => periodPhrase('in', period, language);
  const format = { unit: unitOf(indicator, language), decimals: indicator.decimals };
  const figure = (known: Known): string => figureInWords(known, format, language);

  if (!isKnown(latest)) {
    const last = observations.filter(isKnown).at(-1);
    const opening = words.confidential(inPeriod(latest));
    return last ? `${opening} ${words.lastPublished(figure(last), inPeriod(last))}` : opening;
  }

  const spansYear = comparableRun(observations).length > PERIODS_PER_YEAR[indicator.periodicity];
  const change =
    spansYear && formatHeadlineChange({ ...indicator, ...headlineOf(observations) }, language);
  const opening = `${words.latest(figure(latest), inPeriod(latest))}${change ? `, ${change.spoken}` : ''}.`;
  const record = recordSentence(observations, indicator.decimals, language);
  return record ? `${opening} ${record}` : opening;
}
