import { APP_LINK_PREFIXES } from '@miradouro/domain/phone-app';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { HttpProblem } from '../lib/http/problem';
import type { Settings } from '../lib/settings';

function appleStatement({ APPLE_TEAM_ID, APP_IDENTIFIER }: Settings): object | undefined {
  if (!APPLE_TEAM_ID) return undefined;
  const downloads = { '/': '/i/*/*', exclude: true };
  const components = [downloads, ...APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }))];
  return {
    applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`], components }] },
  };
}

function androidStatement({ ANDROID_FINGERPRINTS, APP_IDENTIFIER }: Settings): object | undefined {
  if (ANDROID_FINGERPRINTS.length === 0) return undefined;
  const target = {
    namespace: 'android_app',
    package_name: APP_IDENTIFIER,
    sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Serves the files that iOS and Android read before they let the app open this site's links. */
export function appLinks(
  settings: Settings,
): (request: IncomingMessage, response: ServerResponse) => void {
  const statements = new Map([
    ['/.well-known/apple-app-site-association', appleStatement(settings)],
    ['/.well-known/assetlinks.json', androidStatement(settings)],
  ]);
  return ({ url = '' }, response) => {
    const statement = statements.get(url.replace(/\?.*/, ''));
    if (!statement) throw new HttpProblem(404, 'There is no such file.');
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(statement));
  };
}
