import { escape } from 'html-escaper';

/** HTML or SVG that is safe to send. */
export interface Markup {
  markup: string;
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function write(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (typeof part !== 'object') return escape(String(part));
  return 'markup' in part ? part.markup : part.map(write).join('');
}

/** A template in which every value stays text, unless it is itself made by this function. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: literals.map((literal, index) => literal + write(parts[index])).join('') };
}
