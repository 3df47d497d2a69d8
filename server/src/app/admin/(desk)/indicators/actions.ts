'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { editionField, identified, requiredText } from '../../../../lib/desk/fields';
import { indicatorForm } from '../../../../lib/desk/indicator-form';
import {
  restoreIndicator,
  retireIndicator,
  saveIndicator,
} from '../../../../lib/publishing/edit-indicators';
import { staffAction } from '../../../../lib/staff/guard';
import { indicatorWords } from './words';

const knownIndicator = indicatorForm.and(z.object(editionField));
const retirement = identified.extend({ reasonPt: requiredText(), reasonEn: requiredText() });

export const addIndicator = staffAction('publisher', indicatorForm, async (input, desk) => {
  await saveIndicator(input, { actor: desk.actor, isNew: true });
  return {
    message: commonWords[desk.language].savedInPublic,
    goTo: `/admin/indicators/${input.id}`,
  };
});

export const editIndicator = staffAction(
  'publisher',
  knownIndicator,
  async ({ edition, ...input }, desk) => {
    await saveIndicator(input, { actor: desk.actor, isNew: false, edition });
    return { message: commonWords[desk.language].savedInPublic };
  },
);

export const retire = staffAction('publisher', retirement, async (input, desk) => {
  await retireIndicator(input.id, { pt: input.reasonPt, en: input.reasonEn }, desk.actor);
  return { message: indicatorWords[desk.language].wasRetired };
});

export const restore = staffAction('publisher', identified, async ({ id }, desk) => {
  await restoreIndicator(id, desk.actor);
  return { message: indicatorWords[desk.language].wasRestored };
});
