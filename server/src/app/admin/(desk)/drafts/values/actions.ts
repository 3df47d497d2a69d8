'use server';

import { textOf } from '@miradouro/domain/language';
import { z } from 'zod';
import { pool } from '../../../../../lib/db/pool';
import { optionalText, requiredText } from '../../../../../lib/desk/fields';
import { readTypedValue, TYPED_STATUSES } from '../../../../../lib/desk/typed-value';
import { refuse, refuseAny } from '../../../../../lib/problems';
import { checkObservations } from '../../../../../lib/publishing/check-observations';
import { draftContent } from '../../../../../lib/publishing/content';
import { existing } from '../../../../../lib/publishing/edit-items';
import { loadStructure } from '../../../../../lib/publishing/structure';
import { staffAction } from '../../../../../lib/staff/guard';
import { intoDraft } from '../into-draft';
import { valueWords } from './words';

/** The fields of a row are named `<its key>.<field>`, so that each can have its own error. */
function gatherRows(fields: Record<string, unknown>): unknown {
  const rows = new Map<string, object>();
  for (const [name, value] of Object.entries(fields)) {
    const [key = '', field] = name.split('.');
    if (field) rows.set(key, { ...rows.get(key), [field]: value, key });
  }
  return { ...fields, rows: [...rows.values()] };
}

const typedRow = z.object({
  key: z.string(),
  indicatorId: requiredText(),
  period: optionalText(),
  value: optionalText().default(''),
  status: z.enum(TYPED_STATUSES),
  break: z.stringbool().default(false),
});

const typedValues = z.preprocess(
  gatherRows,
  z.object({ draftId: optionalText(), isCorrection: z.stringbool(), rows: z.array(typedRow) }),
);

export const saveTypedValues = staffAction('editor', typedValues, async (input, desk) => {
  const { language } = desk;
  if (input.rows.length === 0) refuse({ en: valueWords.en.chooseOne, pt: valueWords.pt.chooseOne });
  const published = await loadStructure(pool());
  const rows = input.rows.map(({ key, ...typed }) => {
    const indicator = existing(published, 'indicators', typed.indicatorId);
    const { observation, valueFault } = readTypedValue(typed, indicator.decimals, language);
    const { problems } = checkObservations([observation], published.indicators);
    if (valueFault) problems.push({ field: 'value', message: valueFault });
    return {
      name: textOf(indicator, 'name', language),
      observation,
      problems: problems.map(({ field, message }) => ({ field: `${key}.${field}`, message })),
    };
  });
  refuseAny(rows.flatMap(({ problems }) => problems));

  const names = [...new Set(rows.map(({ name }) => name))];
  const subject = names.length > 2 ? `${names[0]} +${names.length - 1}` : names.join('; ');
  const title = input.isCorrection ? valueWords[language].correctionOf(subject) : subject;
  const observations = rows.map(({ observation }) => observation);
  return intoDraft(draftContent({ observations }), { id: input.draftId, title }, desk);
});
