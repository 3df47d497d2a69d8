import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker.mjs';

const BUILD = 'dist/web';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|webmanifest)$/;

/** Only a finished build has a manifest, so the page that development also uses leaves it out. */
async function linkManifest(page: string): Promise<void> {
  const html = await readFile(page, 'utf8');
  await writeFile(
    page,
    html.replace('</head>', '<link rel="manifest" href="/manifest.webmanifest">$&'),
  );
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await linkManifest(join(BUILD, 'index.html'));
await buildServiceWorker(BUILD);
const files = await readdir(BUILD, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(BUILD, file))),
);
