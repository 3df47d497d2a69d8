import type { Translated } from '@miradouro/domain/language';
import { hash } from 'node:crypto';
import { fetchPolitely, requestFor } from '../fetchers/fetchers';
import { refuseAny } from '../problems';
import type { SeriesReading } from '../readers/reading';
import { deliver } from './deliver';
import { matchTargets } from './match-targets';
import { findNews, recordAsSaid } from './news';
import {
  figuresOf,
  findMatched,
  hasUnknownSign,
  lastPeriodOf,
  type Matched,
} from './series-content';
import { readReply } from './source-preview';
import { getSource, type LastReply, type Source, type SourceLink } from './store';
import { sayOfSource } from './words';

export interface Taken {
  state: Source['state'];
  /** Empty when nothing changed. */
  report: Translated[];
  /** Left out when the same reply must be read again. */
  lastReply?: LastReply;
}

function faultOf(link: SourceLink, found: Matched | undefined): Translated | undefined {
  const { indicatorId, lastPeriod, unit } = link;
  if (!found) return sayOfSource((w) => w.vanished(indicatorId));
  if (lastPeriodOf(found.series) < lastPeriod)
    return sayOfSource((w) => w.endsEarly(indicatorId, lastPeriod));
  const unitNow = found.series.unit ?? '';
  return unitNow === unit
    ? undefined
    : sayOfSource((w) => w.unitChanged(indicatorId, unit, unitNow));
}

/** One series that is missing or short casts doubt on the whole reply. */
function requireWhole(reading: SeriesReading, links: SourceLink[]): Matched[] {
  const matched = new Map(findMatched(reading, links).map((found) => [found.indicatorId, found]));
  const faults = links.flatMap((link) => faultOf(link, matched.get(link.indicatorId)) ?? []);
  refuseAny(faults.map((message) => ({ message })));
  return [...matched.values()];
}

/** Calls a source and acts on its reply. Gives nothing if staff changed the source meanwhile. */
export async function takeReply(asked: Source): Promise<Taken | undefined> {
  const { query, host, choices } = asked;
  const indicatorIds = (await matchTargets(asked.links.map((link) => link.indicatorId))).map(
    ({ id }) => id,
  );
  const known =
    asked.lastReply?.indicatorIds.join() === indicatorIds.join() ? asked.lastReply : undefined;
  const reply = await fetchPolitely(query.kind, requestFor(query), known);
  if (!reply) return { state: 'working', report: [], lastReply: known };
  const { bytes, ...validators } = reply;
  const lastReply = { ...validators, digest: hash('sha256', bytes), indicatorIds };
  if (lastReply.digest === known?.digest) return { state: 'working', report: [], lastReply };

  const reading = await readReply(query.kind, { name: host, bytes }, choices);
  const source = await getSource(asked.id);
  if (source?.edition !== asked.edition) return undefined;
  const matched = requireWhole(
    reading,
    source.links.filter((link) => indicatorIds.includes(link.indicatorId)),
  );
  const questions = matched.filter(hasUnknownSign).map(({ indicatorId }) => indicatorId);
  const news = await findNews(source, matched.flatMap(figuresOf));
  const report = news.length > 0 ? await deliver(source, news, questions) : [];
  await recordAsSaid(source, news);
  if (questions.length === 0) return { state: 'working', report, lastReply };
  return {
    state: 'question',
    report: [sayOfSource((w) => w.unknownSign(questions.join(', '))), ...report],
  };
}
