import { PERIODICITIES } from '@miradouro/domain/figures/period';
import { z } from 'zod';
import { identified, nameFields, optionalText, requiredText, wholeNumberField } from './fields';

export const indicatorForm = identified
  .extend({
    ...nameFields,
    subtheme: requiredText(),
    definitionPt: optionalText(),
    definitionEn: optionalText(),
    unit: requiredText(),
    unitEn: optionalText(),
    periodicity: z.enum(PERIODICITIES),
    decimals: wholeNumberField,
    source: optionalText(),
  })
  .transform(({ subtheme, ...fields }) => {
    const [themeId = '', subthemeCode = ''] = subtheme.split(':');
    return { ...fields, themeId, subthemeCode };
  });
