'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { datedCode } from '../../../../lib/desk/dated-code';
import {
  editionField,
  identified,
  localTimeField,
  requiredText,
  titleFields,
} from '../../../../lib/desk/fields';
import { removePublication, savePublication } from '../../../../lib/publishing/edit-publications';
import { staffAction } from '../../../../lib/staff/guard';
import { publicationWords } from './words';

const publication = z.object({
  ...titleFields,
  themeId: requiredText(),
  publishedAt: localTimeField,
  url: requiredText(),
});
const knownPublication = identified.extend({ ...publication.shape, ...editionField });

export const addPublication = staffAction('publisher', publication, async (input, desk) => {
  const id = datedCode(input.titlePt, input.publishedAt);
  await savePublication({ ...input, id }, { actor: desk.actor, isNew: true });
  return { message: commonWords[desk.language].saved };
});

export const editPublication = staffAction(
  'publisher',
  knownPublication,
  async ({ edition, ...input }, desk) => {
    await savePublication(input, { actor: desk.actor, isNew: false, edition });
    return { message: commonWords[desk.language].saved };
  },
);

export const deletePublication = staffAction('publisher', identified, async ({ id }, desk) => {
  await removePublication(id, desk.actor);
  return { message: publicationWords[desk.language].removed, goTo: '/admin/publications' };
});
