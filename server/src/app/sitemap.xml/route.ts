import type { Catalog } from '@miradouro/domain/api/catalog';
import { LANGUAGES } from '@miradouro/domain/language';
import { markup } from '@miradouro/domain/markup';
import { apiRoute } from '../../lib/http/api-route';
import { prepareText, sendPrepared } from '../../lib/http/prepared-reply';
import { publicStore } from '../../lib/public/store';
import { canonicalAddress } from '../../lib/shared-page/metadata';
import { siteOrigin } from '../../lib/shared-page/origin';

// Next.js would otherwise try to render a route with this name during the build.
export const dynamic = 'force-dynamic';

function sitemapOf({ indicators }: Catalog, origin: string): string {
  const pages = indicators.flatMap(({ id, lastUpdated }) =>
    LANGUAGES.map(
      (language) =>
        markup`<url><loc>${canonicalAddress(origin, id, language)}</loc><lastmod>${lastUpdated}</lastmod></url>`,
    ),
  );
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${pages}</urlset>`.markup;
}

export const GET = apiRoute(async (request) => {
  const origin = siteOrigin(request);
  const { catalog, reply } = await publicStore().current();
  const sitemap = await reply(`sitemap ${origin}`, () =>
    prepareText(sitemapOf(catalog, origin), 'application/xml'),
  );
  return sendPrepared(request, sitemap);
});
