// Upper bounds in em for Inter with tabular figures, up to semibold.
const WIDTHS: [RegExp, number][] = [
  [/[\d+−–=]/, 0.66],
  [/[\s.,:;iljI]/, 0.3],
  [/[frt()/º]/, 0.48],
  [/[mwMW%]/, 1.02],
  [/[A-Z]/, 0.78],
];
const OTHER = 0.63;

const known = new Map<string, number>();

function emsOf(character: string): number {
  let ems = known.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER;
    known.set(character, ems);
  }
  return ems;
}

/** The room that a line of text needs. It is estimated, so that layout needs no font or screen. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return Math.ceil(ems * fontSize);
}
