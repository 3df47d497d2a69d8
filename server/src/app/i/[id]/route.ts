import { apiRoute } from '../../../lib/http/api-route';
import { sharedReply } from '../../../lib/shared-page/reply';

export const GET = apiRoute<{ id: string }>((request, { id }) => sharedReply(request, id, 'page'));
