import { deviceSchema, type Announcement, type Device } from '@miradouro/domain/api/alerts';
import type { TaggedSeries } from '@miradouro/domain/api/observations';
import {
  batchQuery,
  catalogQuery,
  feedQuery,
  observationsQuery,
} from '@miradouro/domain/api/parameters';
import { indicatorRequestSchema, type IndicatorRequest } from '@miradouro/domain/api/requests';
import { cutRange, type Range } from '@miradouro/domain/figures/series';
import { textOf } from '@miradouro/domain/language';
import { z } from 'zod';
import { catalogOf, FIXTURE_RELEASES, type PublishedSeries } from './fixtures';

export interface Call {
  method: string;
  /** Without `/api`. */
  path: string;
  query: Record<string, string | undefined>;
  /** With names in lower case. */
  headers: Record<string, unknown>;
  body: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface Records {
  version: number;
  series: Map<string, PublishedSeries>;
  requests: IndicatorRequest[];
  devices: Map<string, Device>;
  announcements: Announcement[];
}

type Route = (records: Records, call: Call, id: string) => Reply;

export const NOT_MODIFIED: Reply = { status: 304, headers: {}, body: '' };

export function json(body: unknown, headers: Reply['headers'] = {}): Reply {
  return {
    status: 200,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
}

export function problem(status: number, detail: string): Reply {
  const body = { type: 'about:blank', title: 'Refused', status, detail };
  return { ...json(body, { 'content-type': 'application/problem+json' }), status };
}

const catalog: Route = ({ version, series }, { query }) =>
  catalogQuery.parse(query).since === String(version)
    ? NOT_MODIFIED
    : json(catalogOf(String(version), [...series.values()]));

function tagged({ id, lastUpdated, observations }: PublishedSeries, range: Range): TaggedSeries {
  const inRange = cutRange(observations, range);
  return {
    etag: `"${range}-${lastUpdated}"`,
    series: { indicatorId: id, lastUpdated, observations: inRange, revisions: [] },
  };
}

const observations: Route = (records, { query, headers }, id) => {
  const { range } = observationsQuery.parse(query);
  const published = records.series.get(id);
  if (!published) return problem(404, 'No indicator has this code.');
  if (published.retired) return problem(410, 'This indicator was retired.');
  const { etag, series } = tagged(published, range);
  return headers['if-none-match'] === etag ? NOT_MODIFIED : json(series, { etag });
};

const batch: Route = ({ series }, { query }) => {
  const ids = batchQuery.parse(query).ids.split(',');
  const known = ids.flatMap((id) => series.get(id) ?? []).filter(({ retired }) => !retired);
  return json({ items: known.map((published) => tagged(published, 'all')) });
};

const releases: Route = ({ version }) =>
  json({ catalogVersion: String(version), releases: FIXTURE_RELEASES });

const feed: Route = (_records, { query }) => {
  const { themes, lang } = feedQuery.parse(query);
  const chosen = FIXTURE_RELEASES.filter(({ themeId }) => themes.split(',').includes(themeId));
  if (chosen.length === 0) return problem(400, 'Choose at least one theme.');
  const events = chosen.flatMap((release) => {
    const time = release.scheduledAt.replace(/[-:]|\.\d+/g, '');
    const fields = [`UID:${release.id}`, `DTSTAMP:${time}`, `DTSTART:${time}`];
    return ['BEGIN:VEVENT', ...fields, `SUMMARY:${textOf(release, 'title', lang)}`, 'END:VEVENT'];
  });
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:stand-in', ...events, 'END:VCALENDAR'];
  const body = `${lines.join('\r\n')}\r\n`;
  return { status: 200, headers: { 'content-type': 'text/calendar; charset=utf-8' }, body };
};

const takeRequest: Route = ({ requests }, { body }) => {
  const request = indicatorRequestSchema.parse(JSON.parse(body));
  const earlier = requests.findIndex(({ localId }) => localId === request.localId) + 1;
  const number = earlier || requests.push(request);
  return json({ reference: `R-2026-${String(number).padStart(4, '0')}` });
};

const registerDevice: Route = ({ devices, version }, { body }, id) => {
  const device = deviceSchema.parse(JSON.parse(body));
  if (device.themeIds.length > 0) devices.set(id, device);
  else devices.delete(id);
  return json({ catalogVersion: String(version) });
};

const missedAlerts: Route = ({ devices, announcements, version }, { query, headers }, id) => {
  const device = devices.get(id);
  if (!device || headers.authorization !== `Bearer ${device.pushToken}`) {
    return problem(401, 'This is not the token of a registered device.');
  }
  const items = announcements
    .filter(({ catalogVersion }) => Number(catalogVersion) > Number(query.after))
    .filter(
      ({ themeId, kind }) => device.themeIds.includes(themeId) && device.kinds.includes(kind),
    );
  return json({ catalogVersion: String(version), items });
};

const ROUTES: [RegExp, Route][] = [
  [/^GET \/catalog$/, catalog],
  [/^GET \/indicators\/([^/]+)\/observations$/, observations],
  [/^GET \/observations$/, batch],
  [/^GET \/releases$/, releases],
  [/^GET \/calendar\.ics$/, feed],
  [/^POST \/requests$/, takeRequest],
  [/^PUT \/devices\/([^/]+)$/, registerDevice],
  [/^GET \/devices\/([^/]+)\/alerts$/, missedAlerts],
  [/^GET \/health\/live$/, () => json({ status: 'ok' })],
];

export function route(records: Records, call: Call): Reply {
  for (const [pattern, handle] of ROUTES) {
    const match = pattern.exec(`${call.method} ${call.path}`);
    if (!match) continue;
    try {
      return handle(records, call, match[1] ?? '');
    } catch (error) {
      if (!(error instanceof z.ZodError || error instanceof SyntaxError)) throw error;
      return problem(400, error.message);
    }
  }
  return problem(404, 'The stand-in has no such route.');
}
