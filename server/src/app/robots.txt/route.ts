import { siteOrigin } from '../../lib/shared-page/origin';

export function GET(request: Request): Response {
  return new Response(
    `User-agent: *\nDisallow: /admin\n\nSitemap: ${siteOrigin(request)}/sitemap.xml\n`,
  );
}
