import { selectionQuery, type Selection } from '../figures/selection';
import type { Language } from '../language';

export const PUBLIC_FILES = ['data.csv', 'data.json', 'preview.png'] as const;
export type PublicFile = (typeof PUBLIC_FILES)[number];

/** The path of an indicator's public page, or of one of its files, as the reader chose to see it. */
export function publicPath(
  id: string,
  { selection, language }: { selection: Selection; language: Language },
  file?: PublicFile,
): string {
  const query = selectionQuery(selection);
  return `/i/${id}${file ? `/${file}` : ''}${query}${query ? '&' : '?'}lang=${language}`;
}
