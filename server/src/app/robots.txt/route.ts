import { siteOrigin } from '../../lib/shared-page/origin';

// Next.js would otherwise try to render a route with this name during the build.
export const dynamic = 'force-dynamic';

export function GET(request: Request): Response {
  return new Response(
    `User-agent: *\nDisallow: /admin\n\nSitemap: ${siteOrigin(request)}/sitemap.xml\n`,
  );
}
