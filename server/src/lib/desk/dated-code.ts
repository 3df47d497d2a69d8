import { foldText } from '@miradouro/domain/text';

const LONGEST_STEM = 60;

/** The code of a new release or publication, so that staff need not invent one. */
export function datedCode(title: string, localTime: string): string {
  const words =
    foldText(title)
      .slice(0, LONGEST_STEM)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, localTime.slice(0, 10)].join('-');
}
