import { settings } from '../settings';

/** The site's address as readers know it: `PUBLIC_URL`, or else the one that was asked for. */
export function siteOrigin({ headers }: Request): string {
  const scheme = headers.get('X-Forwarded-Proto') === 'https' ? 'https' : 'http';
  return settings().PUBLIC_URL ?? `${scheme}://${headers.get('Host')}`;
}
