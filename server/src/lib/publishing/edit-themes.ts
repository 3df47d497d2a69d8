import { recordAudit, type Actor } from '../db/audit';
import type { Queryable } from '../db/pool';
import { refuse } from '../problems';
import { keyOf, type SubthemeInput, type ThemeInput } from './content';
import { applyItems, editStructure, existing, saveItem, type SaveOptions } from './edit-items';

export function saveTheme(theme: ThemeInput, options: SaveOptions): Promise<void> {
  return saveItem('themes', theme, options);
}

export function saveSubtheme(subtheme: SubthemeInput, options: SaveOptions): Promise<void> {
  return saveItem('subthemes', subtheme, options);
}

/** Without its theme or subtheme, a draft would fail when its time came. */
async function refuseIfDrafted(db: Queryable, fields: Record<string, string>): Promise<void> {
  const { rows } = await db.query<{ title: string }>(
    `select title from drafts join draft_items on draft_id = id
     where kind <> 'subthemes' and fields @> $1 and (base is null or not base @> $1) limit 1`,
    [fields],
  );
  if (!rows[0]) return;
  refuse({
    en: `The draft "${rows[0].title}" adds something here. Publish or discard it first.`,
    pt: `O rascunho «${rows[0].title}» acrescenta algo aqui. Publique-o ou elimine-o primeiro.`,
  });
}

export function removeTheme(id: string, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    existing(published, 'themes', id);
    const { indicators, publications, releases } = published;
    const contents = [...indicators.values(), ...publications.values(), ...releases.values()];
    if (contents.some(({ themeId }) => themeId === id)) {
      refuse({
        en: 'This theme still has indicators, publications or releases. Move them to another theme first.',
        pt: 'Este tema ainda tem indicadores, publicações ou divulgações. Mude-os primeiro para outro tema.',
      });
    }
    await refuseIfDrafted(change.db, { themeId: id });
    await change.db.query('delete from themes where id = $1', [id]);
    change.isPublic = true;
    await recordAudit(change.db, { actor, action: 'theme.removed', subject: id });
  });
}

export function removeSubtheme(themeId: string, code: string, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    const subject = keyOf({ themeId, code });
    existing(published, 'subthemes', subject);
    const indicators = [...published.indicators.values()];
    if (indicators.some((item) => item.themeId === themeId && item.subthemeCode === code)) {
      refuse({
        en: 'This subtheme still has indicators, retired ones included. Move them to another subtheme first.',
        pt: 'Este subtema ainda tem indicadores, incluindo os descontinuados. Mude-os primeiro para outro subtema.',
      });
    }
    await refuseIfDrafted(change.db, { themeId, subthemeCode: code });
    await change.db.query('delete from subthemes where (theme_id, code) = ($1, $2)', [
      themeId,
      code,
    ]);
    change.isPublic = true;
    await recordAudit(change.db, { actor, action: 'subtheme.removed', subject });
  });
}

function requireWholeList(given: string[], count: number): void {
  if (new Set(given).size === count) return;
  refuse({
    en: 'The list has changed meanwhile. Reload the page and try again.',
    pt: 'A lista mudou entretanto. Recarregue a página e tente de novo.',
  });
}

const REORDERED = { fields: ['order'] };

export function reorderThemes(ids: string[], actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    requireWholeList(ids, published.themes.size);
    const themes = ids.map((id) => ({ id, namePt: existing(published, 'themes', id).namePt }));
    await applyItems(change, published, { themes });
    if (!change.isPublic) return;
    const before = [...published.themes.keys()];
    const subject = ids.filter((id, index) => id !== before[index]).join(', ');
    await recordAudit(change.db, { actor, action: 'theme.edited', subject, detail: REORDERED });
  });
}

export function reorderSubthemes(themeId: string, codes: string[], actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    const siblings = [...published.subthemes.values()].filter((item) => item.themeId === themeId);
    requireWholeList(codes, siblings.length);
    const subthemes = codes.map((code) => {
      const { namePt } = existing(published, 'subthemes', keyOf({ themeId, code }));
      return { themeId, code, namePt };
    });
    await applyItems(change, published, { subthemes });
    if (!change.isPublic) return;
    await recordAudit(change.db, {
      actor,
      action: 'subtheme.edited',
      subject: themeId,
      detail: REORDERED,
    });
  });
}
