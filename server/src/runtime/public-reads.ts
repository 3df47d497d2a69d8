import * as parameters from '@miradouro/domain/api/parameters';
import { readQuery } from '../lib/http/input';
import { openApiDocument } from '../lib/http/openapi';
import { prepareJson, type PreparedReply } from '../lib/http/prepared-reply';
import { feedReply } from '../lib/public/calendar-feed';
import { batchReply, catalogReply, releasesReply, seriesReply } from '../lib/public/replies';
import { publicStore } from '../lib/public/store';

/** Gives null when the caller says that it holds the present version. */
type PublicRead = (call: { url: string; id: string }) => Promise<PreparedReply | null>;

const description = prepareJson(openApiDocument());

/**
 * The cacheable operations, by their IDs. They are served beside Next.js, which drops a route's
 * Content-Encoding and would compress the catalog again for every caller.
 */
export const PUBLIC_READS: Record<string, PublicRead> = {
  async getCatalog(call) {
    const { since, v } = readQuery(call, parameters.catalogQuery);
    // A process that lags must not hand a device an older catalog than the one it holds.
    const snapshot = await publicStore().current(v ?? since);
    return since === snapshot.catalog.catalogVersion ? null : catalogReply(snapshot);
  },

  async getObservations(call) {
    const { range, v } = readQuery(call, parameters.observationsQuery);
    return seriesReply(await publicStore().current(v), call.id, range);
  },

  async getObservationsBatch(call) {
    const { ids, v } = readQuery(call, parameters.batchQuery);
    return batchReply(await publicStore().current(v), ids.split(','));
  },

  async getReleases(call) {
    const { v } = readQuery(call, parameters.versionQuery);
    return releasesReply(await publicStore().current(v));
  },

  async getCalendarFeed(call) {
    const { themes, lang } = readQuery(call, parameters.feedQuery);
    return feedReply(await publicStore().current(), themes.split(/[\s,]+/), lang);
  },

  getOpenApi: async () => description,
};
