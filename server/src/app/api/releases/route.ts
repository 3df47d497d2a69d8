import { versionQuery } from '@miradouro/domain/api/parameters';
import { apiRoute } from '../../../lib/http/api-route';
import { readQuery } from '../../../lib/http/input';
import { sendPrepared } from '../../../lib/http/prepared-reply';
import { releasesReply } from '../../../lib/public/replies';
import { publicStore } from '../../../lib/public/store';

export const GET = apiRoute(async (request) => {
  const { v } = readQuery(request, versionQuery);
  return sendPrepared(request, await releasesReply(await publicStore().current(v)));
});
