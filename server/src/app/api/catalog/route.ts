import { catalogQuery } from '@miradouro/domain/api/parameters';
import { apiRoute } from '../../../lib/http/api-route';
import { readQuery } from '../../../lib/http/input';
import { notModified, sendPrepared } from '../../../lib/http/prepared-reply';
import { catalogReply } from '../../../lib/public/replies';
import { publicStore } from '../../../lib/public/store';

export const GET = apiRoute(async (request) => {
  const { since, v } = readQuery(request, catalogQuery);
  // A process that lags must not hand a device an older catalog than the one it holds.
  const snapshot = await publicStore().current(v ?? since);
  if (since === snapshot.catalog.catalogVersion) return notModified();
  return sendPrepared(request, await catalogReply(snapshot));
});
