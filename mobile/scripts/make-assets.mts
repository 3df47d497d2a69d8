import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { subsetFonts } from './subset-fonts.mjs';

const generated = fileURLToPath(new URL('../generated', import.meta.url));

await mkdir(generated, { recursive: true });
await subsetFonts(generated);
