import { observationsQuery } from '@miradouro/domain/api/parameters';
import { apiRoute } from '../../../../../lib/http/api-route';
import { readQuery } from '../../../../../lib/http/input';
import { sendPrepared } from '../../../../../lib/http/prepared-reply';
import { seriesReply } from '../../../../../lib/public/replies';
import { publicStore } from '../../../../../lib/public/store';

export const GET = apiRoute<{ id: string }>(async (request, { id }) => {
  const { range, v } = readQuery(request, observationsQuery);
  return sendPrepared(request, await seriesReply(await publicStore().current(v), id, range));
});
