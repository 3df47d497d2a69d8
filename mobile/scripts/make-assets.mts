import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { artwork } from './artwork.mjs';
import { subsetFonts } from './subset-fonts.mjs';
import { WEB_PAGE } from './web-page.mjs';

const PICTURES = [
  ['icon.png', artwork.square, 1024],
  ['splash.png', artwork.rounded, 1024],
  ['adaptive-background.png', artwork.background, 1024],
  ['adaptive-foreground.png', artwork.foreground, 1024],
  ['adaptive-monochrome.png', artwork.silhouette, 1024],
  ['public/icon-192.png', artwork.square, 192],
  ['public/icon-512.png', artwork.square, 512],
] as const;

// The app's code imports the fonts. The rest goes to whichever Expo project runs this script.
const fontFolder = fileURLToPath(new URL('../generated', import.meta.url));
await mkdir(fontFolder, { recursive: true });
await mkdir('generated/public', { recursive: true });
await Promise.all([
  subsetFonts(fontFolder),
  writeFile('generated/public/index.html', WEB_PAGE),
  writeFile('generated/public/favicon.svg', artwork.rounded),
  ...PICTURES.map(([file, svg, size]) =>
    sharp(Buffer.from(svg)).resize(size).toFile(`generated/${file}`),
  ),
]);
