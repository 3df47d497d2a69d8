import { apiRoute } from '../../../lib/http/api-route';
import { openApiDocument } from '../../../lib/http/openapi';
import { prepareJson, sendPrepared } from '../../../lib/http/prepared-reply';

const description = prepareJson(openApiDocument());

export const GET = apiRoute((request) => sendPrepared(request, description));
