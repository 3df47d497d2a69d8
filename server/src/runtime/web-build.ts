import { existsSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import sirv from 'sirv';
import { HttpProblem } from '../lib/http/problem';

// Expo puts a hash of the content in these files' names.
const HASHED_FILE = /^\/(_expo|assets)\/.*[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build. An address that is not a file's is one of the app's screens. */
export function webBuild(
  folder: string,
): (request: IncomingMessage, response: ServerResponse) => void {
  if (!existsSync(folder)) {
    return () => {
      throw new HttpProblem(404, 'The web app is not built. Run `npm run build`.');
    };
  }
  const serve = sirv(folder, {
    brotli: true,
    gzip: true,
    etag: true,
    single: true,
    ignores: ['^/(_expo|assets)(/|$)'],
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  return (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      throw new HttpProblem(405, 'This address can only be read.', {
        headers: { Allow: 'GET, HEAD' },
      });
    }
    // No file here is large enough to need ranges, and sirv fails on malformed ones.
    delete request.headers.range;
    serve(request, response, () => {
      throw new HttpProblem(404, 'There is no such file.');
    });
  };
}
