import type { Announcement } from '@miradouro/domain/api/alerts';
import type { Clock } from '@miradouro/mobile/lib/clock';
import { FIRST_PUBLISHED, FIXTURE_SERIES, type PublishedSeries } from './fixtures';
import { NOT_MODIFIED, problem, route, type Call, type Records, type Reply } from './routes';

export type Fault =
  | { delay: number }
  | { status: number }
  | { reply: Reply }
  | 'hang'
  | 'not-modified'
  | 'captive-portal'
  /** The call takes effect, and then the connection breaks. */
  | 'lost-reply';

const PORTAL_PAGE: Reply = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Sign in to this network</title>',
};

/** The public API from fixtures, with faults on demand. It knows nothing of sockets. */
export class StandIn {
  readonly calls: Call[] = [];
  readonly records: Records = {
    version: Date.parse(FIRST_PUBLISHED),
    series: new Map(
      FIXTURE_SERIES.map((series) => [series.id, { ...series, lastUpdated: FIRST_PUBLISHED }]),
    ),
    requests: [],
    devices: new Map(),
    announcements: [],
  };
  private faults: { fault: Fault; path: string; times: number }[] = [];
  private readonly clock: Pick<Clock, 'after'>;

  constructor(clock: Pick<Clock, 'after'>) {
    this.clock = clock;
  }

  /** Applies a fault to the next calls whose path contains `path`. */
  inject(fault: Fault, { path = '', times = Infinity } = {}): void {
    this.faults.push({ fault, path, times });
  }

  recover(): void {
    this.faults = [];
  }

  publish(id: string, changes: Partial<PublishedSeries>): void {
    const series = this.records.series.get(id);
    if (!series) throw new Error(`The fixtures have no indicator ${id}.`);
    const lastUpdated = new Date((this.records.version += 1000)).toISOString();
    this.records.series.set(id, { ...series, ...changes, lastUpdated });
  }

  /** Announces items together. Unless they say otherwise, they are new indicators in Tourism. */
  announce(...items: (Partial<Announcement> & { itemId: string })[]): Announcement[] {
    const catalogVersion = String((this.records.version += 1000));
    const announced = items.map(({ kind = 'indicator', ...item }) => ({
      key: `${kind}:${item.itemId}`,
      kind,
      catalogVersion,
      themeId: 'tourism',
      titlePt: `Título ${item.itemId}`,
      titleEn: `Title ${item.itemId}`,
      period: null,
      url: null,
      ...item,
    }));
    this.records.announcements.push(...announced);
    return announced;
  }

  /** Null is a broken connection. */
  async answer(call: Call): Promise<Reply | null> {
    this.calls.push(call);
    const injected = this.faults.find(({ path, times }) => times > 0 && call.path.includes(path));
    if (!injected) return route(this.records, call);
    injected.times--;
    const { fault } = injected;
    if (fault === 'hang') return new Promise(() => undefined);
    if (fault === 'not-modified') return NOT_MODIFIED;
    if (fault === 'captive-portal') return PORTAL_PAGE;
    if (fault === 'lost-reply') {
      route(this.records, call);
      return null;
    }
    if ('reply' in fault) return fault.reply;
    if ('status' in fault) return problem(fault.status, 'The stand-in was told to fail.');
    const reply = route(this.records, call);
    return new Promise((resolve) => this.clock.after(fault.delay, () => resolve(reply)));
  }
}
