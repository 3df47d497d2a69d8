import type { Series, TaggedSeries } from '@miradouro/domain/api/observations';
import type { ReleaseList } from '@miradouro/domain/api/releases';
import { cutRange, type Range } from '@miradouro/domain/figures/series';
import { pool } from '../db/pool';
import { promptly } from '../db/promptly';
import { readSeries } from '../db/series';
import { etagOf, prepareJson, type PreparedReply } from '../http/prepared-reply';
import { HttpProblem } from '../http/problem';
import type { Snapshot } from './snapshot';

export function catalogReply(snapshot: Snapshot): Promise<PreparedReply> {
  return snapshot.reply('catalog', () => prepareJson(snapshot.catalog));
}

export function seriesReply(snapshot: Snapshot, id: string, range: Range): Promise<PreparedReply> {
  if (!snapshot.indicators.has(id)) {
    throw snapshot.catalog.retired.some((retired) => retired.id === id)
      ? new HttpProblem(410, 'This indicator was retired. The catalog gives the reason.')
      : new HttpProblem(404, 'No indicator has this code.');
  }
  return snapshot.reply(`series ${id} ${range}`, async () => {
    const series = await promptly(() => readSeries(pool(), id));
    const observations = cutRange(series.observations, range);
    return prepareJson({ ...series, observations } satisfies Series);
  });
}

export function batchReply(snapshot: Snapshot, ids: string[]): Promise<PreparedReply> {
  const known = [...new Set(ids)].filter((id) => snapshot.indicators.has(id));
  return snapshot.reply(`batch ${known.join()}`, async () => {
    const items: TaggedSeries[] = [];
    // In turn, so that one caller takes one database connection.
    for (const id of known) {
      const { tag, bytes } = await seriesReply(snapshot, id, 'all');
      items.push({ etag: etagOf(tag), series: JSON.parse(bytes.toString()) as Series });
    }
    return prepareJson({ items });
  });
}

export function releasesReply({ catalog, calendar, reply }: Snapshot): Promise<PreparedReply> {
  const now = new Date().toISOString();
  // The list also changes when a release's time passes, so that is part of the key.
  const past = calendar.findLastIndex(({ release }) => release.scheduledAt <= now) + 1;
  return reply(`releases ${past}`, () => {
    const releases = calendar
      .slice(past)
      .map(({ release }) => release)
      .filter(({ state }) => state !== 'published');
    return prepareJson({ catalogVersion: catalog.catalogVersion, releases } satisfies ReleaseList);
  });
}
