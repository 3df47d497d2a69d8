import { build } from 'esbuild';
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

// Fails if a production bundle holds code from dev/. Its source maps say what went into it.

const BUILDS = [
  'mobile/dist/web',
  'mobile/dist/phones/_expo/static/js/ios',
  'mobile/dist/phones/_expo/static/js/android',
  'server/.next/server',
];
// These run from source, so their imports are followed instead.
const PROGRAMS = [
  'server/src/main.ts',
  'server/src/cli/data.ts',
  'server/src/cli/staff.ts',
  'server/src/lib/readers/background/reader-process.ts',
];
const DEV_FILE = /^[./]*dev\/|@miradouro\/dev(\/|$)/;
const OWN_FILE = /domain\//;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function sourcesOf({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => sourcesOf(map))];
}

async function bundledIn(folder: string): Promise<string[]> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    name.endsWith('.map'),
  );
  const maps = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return maps.flatMap((map) => sourcesOf(JSON.parse(map) as SourceMap));
}

async function importedBy(program: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [program],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.inputs).flatMap(({ imports }) => imports.map(({ path }) => path));
}

function check(name: string, sources: string[]): void {
  assert.ok(
    sources.some((source) => OWN_FILE.test(source)),
    `${name} has no sources to check.`,
  );
  const strays = new Set(sources.filter((source) => DEV_FILE.test(source)));
  assert.ok(strays.size === 0, `${name} holds code from dev/: ${[...strays].join(', ')}`);
  console.log(`${name}: ${new Set(sources).size} files, none from dev/`);
}

for (const folder of BUILDS) check(folder, await bundledIn(folder));
for (const program of PROGRAMS) check(program, await importedBy(program));

// The development app must fail, or the check has gone blind.
const development = await bundledIn('dev/dist/web');
assert.throws(() => check('dev/dist/web', development), /holds code from dev\/.*fake-push-gateway/);
