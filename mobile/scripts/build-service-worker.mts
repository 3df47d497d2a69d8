import { palettes } from '@miradouro/domain/design/tokens';
import { getManifest } from '@serwist/build';
import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const WEB_MANIFEST = {
  id: '/',
  name: 'Miradouro',
  short_name: 'Miradouro',
  description: 'Estatísticas oficiais da região, mesmo sem rede.',
  lang: 'pt-PT',
  start_url: '/',
  display: 'standalone',
  background_color: palettes.dark.background,
  theme_color: palettes.dark.background,
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};

/** Makes a finished web build installable, and able to start with no network. */
export async function buildServiceWorker(outputDir: string): Promise<void> {
  await writeFile(join(outputDir, 'manifest.webmanifest'), JSON.stringify(WEB_MANIFEST));
  // The defaults would leave out fonts and large bundles.
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDir,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz,map}', 'metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [fileURLToPath(new URL('../service-worker/worker.ts', import.meta.url))],
    outfile: join(outputDir, 'sw.js'),
    define: { APP_FILES: JSON.stringify(manifestEntries) },
    bundle: true,
    minify: true,
    sourcemap: true,
  });
}
