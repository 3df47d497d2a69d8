import type { Periodicity } from '@miradouro/domain/figures/period';
import { hash } from 'node:crypto';
import type { Problem } from '../problems';
import type { ReadObservation, ReadSeries, SeriesReading, SheetExcerpt } from '../readers/reading';
import { timelessTitle } from '../readers/series/titles';
import { say } from '../readers/words';
import type { Match, ReadChoices } from './choices';
import { matchTargets, type MatchTarget } from './match-targets';
import { hasFigure, joinLabels, nameOf } from './series-content';
import { sayOfSeries } from './words';

const MOST_SERIES_LISTED = 50_000;
const RECENT_FIGURES = 3;

export interface ListedSeries {
  key: string;
  title: string;
  name: string;
  /** With its multiplier. Empty when the file gives none. */
  unit: string;
  periodicity: Periodicity;
  figureCount: number;
  firstPeriod: string;
  /** Oldest first. A figure with an unknown sign has no value here. */
  recent: ReadObservation[];
  unknownSigns: string[];
}

export interface UnclearSheet extends SheetExcerpt {
  /** The same for this sheet in the file's next edition. */
  layout: string;
}

export interface SeriesPreview {
  series: ListedSeries[];
  choices: ReadChoices;
  /** The sheets that are unclear unless staff point at their header rows. */
  sheets: UnclearSheet[];
  /** The names of those that are unclear with the present choices. */
  stillUnclear: string[];
  notices: Problem[];
  /** What staff chose before. */
  matches: (Match & { target: MatchTarget })[];
}

export function unclearSheetsOf({ unclearSheets }: SeriesReading): UnclearSheet[] {
  return unclearSheets.map((excerpt) => {
    // Where the figures start is part of the layout, since one more title row moves the header.
    const firstFigures = excerpt.rows.findIndex((cells) => cells.includes('###'));
    const top = [[excerpt.sheet], ...excerpt.rows.slice(0, Math.max(firstFigures, 1))];
    const words = top.map((cells) => [
      ...new Set(cells.map((cell) => timelessTitle(cell).replace(/\d/g, ''))),
    ]);
    return { ...excerpt, layout: hash('sha256', JSON.stringify(words)) };
  });
}

/** By title, the headings that all the series of that table have. */
function sharedLabels(series: ReadSeries[]): Map<string, string[]> {
  const shared = new Map<string, string[]>();
  for (const { title, labels } of series)
    shared.set(title, shared.get(title)?.filter((label) => labels.includes(label)) ?? labels);
  return shared;
}

/** A series is named by what sets it apart, and its other headings join the title. */
function listed(series: ReadSeries, unknownSigns: string[], shared: string[] = []): ListedSeries {
  const { key, title, labels, unit = '', periodicity } = series;
  const own = labels.filter((label) => !shared.includes(label));
  const figures = series.observations.filter(hasFigure);
  const flags = [
    ...new Set(figures.filter(({ status }) => status === null).map(({ flag }) => flag)),
  ];
  return {
    key,
    title: own.length > 0 ? joinLabels([title, ...shared]) : title,
    name: joinLabels(own) || nameOf(series),
    unit,
    periodicity,
    figureCount: figures.length,
    firstPeriod: figures[0]?.period ?? '',
    recent: figures
      .slice(-RECENT_FIGURES)
      .map((figure) => (figure.status ? figure : { ...figure, value: null })),
    unknownSigns: flags.flatMap((flag) =>
      flag && unknownSigns.includes(flag)
        ? flag
        : unknownSigns.filter((sign) => flag?.includes(sign)),
    ),
  };
}

export async function previewSeries(
  reading: SeriesReading,
  { matches, ...given }: Pick<SeriesPreview, 'choices' | 'sheets'> & { matches: Match[] },
): Promise<SeriesPreview> {
  const matchedKeys = new Set(matches.map(({ key }) => key));
  const shown = reading.series.filter(
    ({ key }, index) => index < MOST_SERIES_LISTED || matchedKeys.has(key),
  );
  const shownKeys = new Set(shown.map(({ key }) => key));
  const shared = sharedLabels(shown);
  const preview: SeriesPreview = {
    ...given,
    series: shown.map((series) => listed(series, reading.unknownSigns, shared.get(series.title))),
    stillUnclear: reading.unclearSheets.map(({ sheet }) => sheet),
    notices: reading.notices.filter(({ message }) => message.en !== say((w) => w.unclearLayout).en),
    matches: [],
  };
  if (shown.length < reading.series.length)
    preview.notices.unshift({ message: sayOfSeries((w) => w.tooManySeries(MOST_SERIES_LISTED)) });

  const byIndicator = new Map(matches.map((match) => [match.indicatorId, match]));
  for (const target of await matchTargets([...byIndicator.keys()])) {
    const match = byIndicator.get(target.id);
    if (match && shownKeys.has(match.key)) preview.matches.push({ ...match, target });
    else preview.notices.unshift({ message: sayOfSeries((w) => w.matchIsGone(target.id)) });
  }
  return preview;
}
