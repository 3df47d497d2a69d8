import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { call } from '../dev/testing/http';
import {
  awkwardHeaders,
  awkwardInAddress,
  awkwardInHeader,
  awkwardText,
  mostly,
} from './support/awkward';
import { signIn } from './support/desk';
import { expect, isolatedTest as test } from './support/fixtures';

// The API has its own test. Every other route of Next.js is found here, so none can be left out.
const ROUTES = readdirSync('server/src/app', { recursive: true })
  .filter((file) => /\/(page\.tsx|route\.ts)$/.test(file) && !file.startsWith('api/'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|\/[^/]+$/g, ''))
  .concat('/[id]', '/indicator/[id]', '/assets/[id]', '/_next/static/[id]', '/_next/[id]')
  .concat('/.well-known/[id]');

const PARAMETERS = ['range', 'view', 'base', 'chart', 'lang', 'q', 'page', 'days', 'state'].concat(
  'correct',
  'kind',
  'show',
  'when',
  'themeId',
  'indicator',
  'release',
  'draft',
  'table',
);
const FIELDS = ['files', 'file', 'choices', 'id', 'kind'];

function addresses(route) {
  const known = fc.constantFrom('land-area', 'tourism', '1', 'data.csv', 'image');
  const segments = route
    .split('/')
    .map((part) => (part.startsWith('[') ? fc.oneof(known, awkwardInAddress) : fc.constant(part)));
  const query = PARAMETERS.map((name) =>
    mostly(
      fc.constant([]),
      awkwardInAddress.map((value) => `${name}=${value}`),
    ),
  );
  return fc
    .tuple(fc.tuple(...segments), fc.tuple(...query))
    .map(([path, pairs]) => `${path.join('/')}?${pairs.flat().join('&')}`);
}

const part = fc
  .tuple(fc.constantFrom(...FIELDS), fc.constantFrom('', '; filename="themes.csv"'), awkwardText)
  .map(
    ([name, file, text]) =>
      `--edge\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n${text}\r\n`,
  );
const form = fc.array(part, { maxLength: 3 }).map((parts) => `${parts.join('')}--edge--\r\n`);
const cutForm = fc.tuple(form, fc.nat(200)).map(([text, length]) => text.slice(0, length));
const formType = mostly(
  fc.constant('multipart/form-data; boundary=edge'),
  fc.constantFrom('multipart/form-data', 'application/x-www-form-urlencoded', 'text/plain', ''),
);

async function expectNoFault(site, ownHeaders) {
  const manifest = readFileSync('server/.next/server/server-reference-manifest.json', 'utf8');
  const action = mostly(
    fc.constantFrom(...Object.keys(JSON.parse(manifest).node)),
    awkwardInHeader,
  );
  const calls = fc.oneof(
    fc.record({ method: mostly(fc.constant('GET'), fc.constantFrom('HEAD', 'OPTIONS', 'TRACE')) }),
    fc.record({
      method: mostly(fc.constant('POST'), fc.constant('PUT')),
      body: fc.oneof(form, cutForm, fc.uint8Array()),
      headers: fc.record(
        { 'Content-Type': formType, 'Next-Action': action },
        { requiredKeys: ['Content-Type'] },
      ),
    }),
  );
  const faults = [];
  for (const [seed, route] of ROUTES.entries()) {
    const cases = fc.sample(fc.tuple(addresses(route), awkwardHeaders, calls), {
      seed,
      numRuns: 30,
    });
    for (const [address, noise, options] of cases) {
      const headers = { ...noise, ...options.headers, ...ownHeaders };
      const { status } = await call(site, address, { ...options, headers });
      if (status >= 500) faults.push(`${status} ${address} ${JSON.stringify(options)}`);
    }
  }
  expect(faults).toEqual([]);
}

test("no page fails on a stranger's malformed address, method or form", async ({ site }) => {
  expect(ROUTES).toEqual(expect.arrayContaining(['/admin', '/admin/drafts/upload', '/i/[id]']));
  await expectNoFault(site, {});
});

test("no page fails on a publisher's malformed address, method or form", async ({ site, page }) => {
  await signIn(page);
  const cookies = await page.context().cookies();
  const headers = {
    Cookie: cookies.map(({ name, value }) => `${name}=${value}`).join('; '),
    Origin: site.origin,
  };
  await expectNoFault(site, headers);
  expect((await call(site, '/admin/staff', { headers })).status).toBe(200);
});
