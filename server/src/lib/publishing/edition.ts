import { createHash } from 'node:crypto';
import { refuse } from '../problems';

// What an edit form would write back. Counts and the like change without anyone editing.
const EDITED_FIELDS = `namePt nameEn titlePt titleEn icon themeId subthemeCode definitionPt
  definitionEn unit unitEn periodicity decimals source publishedAt url indicatorIds name
  region regionEn notice noticeEn contact website licence timeZone headlineIndicatorId`.split(
  /\s+/,
);

/** Tells one state of an item from another. A form sends back that of the item which it showed. */
export function editionOf(item: object): string {
  return createHash('sha256').update(JSON.stringify(item, EDITED_FIELDS)).digest('base64url');
}

export function requireEdition(item: object, seen: string | undefined): void {
  if (seen === undefined || seen === editionOf(item)) return;
  refuse({
    en: 'Someone changed this after you opened it, and saving would undo that. Copy what you typed, and reload the page.',
    pt: 'Alguém alterou estes dados depois de os ter aberto, e guardar anularia essa alteração. Copie o que escreveu e recarregue a página.',
  });
}
