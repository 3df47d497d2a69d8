import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../components/icon-names';

const { resolve } = createRequire(import.meta.url);

function charactersBetween(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
}

// Any other character is drawn in the system's font.
const LATIN = `${charactersBetween(0x20, 0x7e)}${charactersBetween(0xa0, 0xff)}–—‘’“”•…‰‹›€−≤≥₂▲▼→`;
const FIGURES = '0123456789.,%+−– \u00a0c';

const TEXT_FONTS = [
  ['light', 'inter/200ExtraLight/Inter_200ExtraLight.ttf', FIGURES],
  ['regular', 'inter/400Regular/Inter_400Regular.ttf', LATIN],
  ['semibold', 'inter/600SemiBold/Inter_600SemiBold.ttf', LATIN],
  ['title', 'source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf', LATIN],
] as const;

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

async function writeSubset(source: string, characters: string, target: string): Promise<void> {
  const options = { keepFeatures: ['kern', 'tnum'], noHinting: true };
  await writeFile(target, await subsetFont(await readFile(resolve(source)), characters, options));
}

/** Cuts the fonts down to what the app draws, from some 2.5 MB in all. */
export async function subsetFonts(folder: string): Promise<void> {
  for (const [name, file, characters] of TEXT_FONTS) {
    await writeSubset(`@expo-google-fonts/${file}`, characters, join(folder, `${name}.ttf`));
  }

  const glyphFile = resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`);
  const everyGlyph = JSON.parse(await readFile(glyphFile, 'utf8')) as Record<string, number>;
  const glyphs = ICON_NAMES.map((name) => {
    const codePoint = everyGlyph[name];
    if (codePoint === undefined) throw new Error(`Material Design Icons has no "${name}".`);
    return [name, codePoint] as const;
  });
  await writeFile(join(folder, 'glyphs.json'), JSON.stringify(Object.fromEntries(glyphs)));
  await writeSubset(
    `${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`,
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    join(folder, 'icons.ttf'),
  );
}
