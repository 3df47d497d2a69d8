'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { listSubthemes, listThemes } from '../../../../lib/desk/catalogue';
import {
  editionField,
  identified,
  nameFields,
  requiredText,
  wholeNumberField,
} from '../../../../lib/desk/fields';
import {
  removeSubtheme,
  removeTheme,
  reorderSubthemes,
  reorderThemes,
  saveSubtheme,
  saveTheme,
} from '../../../../lib/publishing/edit-themes';
import { staffAction } from '../../../../lib/staff/guard';
import { themeWords } from './words';

const theme = identified.extend({ ...nameFields, icon: requiredText().optional() });
const subthemeKey = z.object({ themeId: requiredText(), code: requiredText() });
const subtheme = subthemeKey.extend(nameFields);
const edited = { ...editionField, place: wholeNumberField.pipe(z.number().positive()) };

/** The list with one code at another place, counted from 1. Nothing, if it is there already. */
function moved(codes: string[], code: string, place: number): string[] | undefined {
  if (codes[place - 1] === code) return undefined;
  return codes.filter((other) => other !== code).toSpliced(place - 1, 0, code);
}

export const addTheme = staffAction('publisher', theme, async (input, { actor, language }) => {
  await saveTheme(input, { actor, isNew: true });
  return { message: commonWords[language].savedInPublic, goTo: `/admin/themes/${input.id}` };
});

export const editTheme = staffAction(
  'publisher',
  theme.extend(edited),
  async ({ place, edition, ...input }, { actor, language }) => {
    await saveTheme(input, { actor, isNew: false, edition });
    const ids = (await listThemes()).map(({ id }) => id);
    const order = moved(ids, input.id, place);
    if (order) await reorderThemes(order, actor);
    return { message: commonWords[language].savedInPublic };
  },
);

export const deleteTheme = staffAction('publisher', identified, async ({ id }, desk) => {
  await removeTheme(id, desk.actor);
  return { message: themeWords[desk.language].removed, goTo: '/admin/themes' };
});

export const addSubtheme = staffAction('publisher', subtheme, async (input, desk) => {
  await saveSubtheme(input, { actor: desk.actor, isNew: true });
  return { message: commonWords[desk.language].savedInPublic };
});

export const editSubtheme = staffAction(
  'publisher',
  subtheme.extend(edited),
  async ({ place, edition, ...input }, { actor, language }) => {
    await saveSubtheme(input, { actor, isNew: false, edition });
    const codes = (await listSubthemes(input.themeId)).map(({ code }) => code);
    const order = moved(codes, input.code, place);
    if (order) await reorderSubthemes(input.themeId, order, actor);
    return { message: commonWords[language].savedInPublic };
  },
);

export const deleteSubtheme = staffAction('publisher', subthemeKey, async (key, desk) => {
  await removeSubtheme(key.themeId, key.code, desk.actor);
  return { message: themeWords[desk.language].subthemeRemoved };
});
