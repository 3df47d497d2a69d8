'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { editionField, optionalText, requiredText } from '../../../../lib/desk/fields';
import { setAuthority } from '../../../../lib/publishing/authority';
import { staffAction } from '../../../../lib/staff/guard';

const authority = z.object({
  name: requiredText(),
  nameEn: optionalText(),
  region: optionalText(),
  regionEn: optionalText(),
  notice: optionalText(),
  noticeEn: optionalText(),
  contact: optionalText(),
  website: optionalText(),
  licence: optionalText(),
  timeZone: requiredText(),
  headlineIndicatorId: requiredText().nullable().default(null),
  ...editionField,
});

export const editAuthority = staffAction(
  'publisher',
  authority,
  async ({ edition, ...input }, desk) => {
    await setAuthority(input, desk.actor, edition);
    return { message: commonWords[desk.language].savedInPublic };
  },
);
