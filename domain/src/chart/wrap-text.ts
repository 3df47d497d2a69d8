import { textWidth } from './text-width';

/** Breaks text between words, since SVG does not wrap it. */
export function wrapText(text: string, width: number, fontSize: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/[ \t\r\n]+/).filter(Boolean)) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && textWidth(longer, fontSize) <= width) lines.splice(-1, 1, longer);
    else lines.push(word);
  }
  return lines;
}
