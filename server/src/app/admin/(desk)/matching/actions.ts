'use server';

import { pool } from '../../../../lib/db/pool';
import { refuseField } from '../../../../lib/desk/form-action';
import { indicatorForm } from '../../../../lib/desk/indicator-form';
import { checkContent } from '../../../../lib/publishing/check-content';
import { draftContent } from '../../../../lib/publishing/content';
import { loadStructure } from '../../../../lib/publishing/structure';
import { speaker } from '../../../../lib/readers/words';
import { staffAction } from '../../../../lib/staff/guard';
import { matchingWords } from './words';

/** Stores nothing: the indicator goes into the draft with its figures. */
export const checkNewIndicator = staffAction('editor', indicatorForm, async (indicator) => {
  const published = await loadStructure(pool());
  if (published.indicators.has(indicator.id))
    refuseField(
      'id',
      speaker(matchingWords)((w) => w.codeTaken),
    );
  await checkContent(pool(), draftContent({ indicators: [indicator] }), published);
  return {};
});
