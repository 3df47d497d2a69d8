import { refuse } from '../problems';
import { draftContent, type DraftContent } from '../publishing/content';
import { readStatisticalFileInBackground as read } from '../readers/background/read';
import type { InputFile } from '../readers/input-file';
import { loadKnownCalendar, rememberEvents } from './calendar-memory';
import {
  planCalendar,
  releasesFor,
  type CalendarPicks,
  type CalendarPreview,
} from './calendar-plan';
import { NO_CHOICES, type ReadChoices, type Selection } from './choices';
import { recallFile, recallHeaderRows, rememberFile, type FileMemory } from './file-memory';
import { figuresOf, requireMatched, requireSeries } from './series-content';
import { previewSeries, unclearSheetsOf, type SeriesPreview } from './series-preview';
import { sayOfSeries } from './words';

interface SeriesFilePreview extends SeriesPreview {
  rememberedFrom?: Pick<FileMemory, 'fileName' | 'usedAt' | 'sameName'>;
}

export type FilePreview = SeriesFilePreview | CalendarPreview;

type IntoDraft<Result> = (content: DraftContent) => Promise<Result>;

/** Reads a file as staff have just chosen or, with no choices given, as they did the last time. */
export async function previewFile(file: InputFile, given?: ReadChoices): Promise<FilePreview> {
  const first = await read(file, given);
  if ('releases' in first)
    return {
      events: planCalendar(first.releases, await loadKnownCalendar()),
      notices: first.notices,
    };

  const sheets = unclearSheetsOf(first);
  const headerRows = given ? [] : await recallHeaderRows(sheets);
  let reading = headerRows.length > 0 ? requireSeries(await read(file, { headerRows })) : first;
  const memory = await recallFile(file.name, reading);
  const choices = given ?? { ...NO_CHOICES, ...memory?.choices, headerRows };
  if (!given && (choices.source || Object.keys(choices.signs).length > 0))
    reading = requireSeries(await read(file, choices));
  const preview = await previewSeries(reading, { choices, sheets, matches: memory?.matches ?? [] });
  return { ...preview, rememberedFrom: preview.matches.length > 0 ? memory : undefined };
}

export async function draftSeries<Result>(
  file: InputFile,
  selection: Selection,
  intoDraft: IntoDraft<Result>,
): Promise<Result> {
  const reading = requireSeries(await read(file, selection.choices));
  const observations = requireMatched(reading, selection.matches).flatMap(figuresOf);
  const result = await intoDraft(
    draftContent({ indicators: selection.newIndicators, observations }),
  );
  await rememberFile(file.name, reading, selection);
  return result;
}

export async function draftReleases<Result>(
  file: InputFile,
  picks: CalendarPicks,
  intoDraft: IntoDraft<Result>,
): Promise<Result> {
  const [reading, known] = await Promise.all([read(file), loadKnownCalendar()]);
  const events = planCalendar('releases' in reading ? reading.releases : [], known);
  const picked = releasesFor(events, picks, known);
  if (picked.length === 0) refuse(sayOfSeries((w) => w.noReleaseChosen));
  const result = await intoDraft(draftContent({ releases: picked.map(({ release }) => release) }));
  await rememberEvents(picked);
  return result;
}
