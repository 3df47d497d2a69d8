import type { CatalogChange } from '@miradouro/domain/api/alerts';
import type { Catalog, Indicator } from '@miradouro/domain/api/catalog';
import { LRUCache } from 'lru-cache';
import { readAnnouncements } from '../db/announcements';
import { readCatalog } from '../db/catalog';
import { transaction } from '../db/pool';
import { readCalendar, readFormerThemeIds, type CalendarEntry } from '../db/releases';
import type { PreparedReply } from '../http/prepared-reply';

const REPLY_CACHE_BYTES = 96 * 1024 * 1024;

type Prepare = () => PreparedReply | Promise<PreparedReply>;

/** What is public at one catalog version. */
export interface Snapshot {
  catalog: Catalog;
  indicators: Map<string, Indicator>;
  calendar: CalendarEntry[];
  formerThemeIds: string[];
  /** What was announced since the snapshot before it. */
  change: CatalogChange;
  /** Prepares a reply once for this version, however many ask at once. A failure is not kept. */
  reply: (key: string, prepare: Prepare) => Promise<PreparedReply>;
}

function replyCache(): Snapshot['reply'] {
  const replies = new LRUCache<string, PreparedReply, Prepare>({
    maxSize: REPLY_CACHE_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length,
    fetchMethod: async (_key, _stale, { context: prepare }) => prepare(),
    ignoreFetchAbort: true,
  });
  return (key, prepare) => replies.forceFetch(key, { context: prepare });
}

export function readSnapshot(earlierVersion: string | undefined): Promise<Snapshot> {
  return transaction(async (db) => {
    await db.query('set transaction isolation level repeatable read, read only');
    const catalog = await readCatalog(db);
    const { catalogVersion } = catalog;
    return {
      catalog,
      indicators: new Map(catalog.indicators.map((indicator) => [indicator.id, indicator])),
      calendar: await readCalendar(db),
      formerThemeIds: await readFormerThemeIds(db),
      change: {
        catalogVersion,
        items: await readAnnouncements(db, earlierVersion ?? catalogVersion),
      },
      reply: replyCache(),
    };
  });
}
