import { feedQuery } from '@miradouro/domain/api/parameters';
import { apiRoute } from '../../../lib/http/api-route';
import { readQuery } from '../../../lib/http/input';
import { sendPrepared } from '../../../lib/http/prepared-reply';
import { feedReply } from '../../../lib/public/calendar-feed';
import { publicStore } from '../../../lib/public/store';

export const GET = apiRoute(async (request) => {
  const { themes, lang } = readQuery(request, feedQuery);
  const themeIds = themes.split(/[\s,]+/);
  return sendPrepared(request, await feedReply(await publicStore().current(), themeIds, lang));
});
