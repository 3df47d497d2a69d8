import { readCatalogVersion } from '../../../lib/db/catalog';
import { pool } from '../../../lib/db/pool';
import { promptly } from '../../../lib/db/promptly';
import { apiRoute, uncachedJson } from '../../../lib/http/api-route';
import { publicStore } from '../../../lib/public/store';

export const GET = apiRoute(async () => {
  const latest = await promptly(() => readCatalogVersion(pool()));
  const { catalog } = await publicStore().current(latest);
  return uncachedJson({ status: 'ok', catalogVersion: catalog.catalogVersion });
});
