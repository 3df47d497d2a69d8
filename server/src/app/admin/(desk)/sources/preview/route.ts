import { wholeNumberField } from '../../../../../lib/desk/fields';
import { sourceQuerySchema } from '../../../../../lib/fetchers/fetchers';
import { jsonField, readChoicesSchema } from '../../../../../lib/sources/choices';
import { previewSource } from '../../../../../lib/sources/source-preview';
import { previewRoute } from '../../matching/preview-route';

export const POST = previewRoute(
  sourceQuerySchema.extend({
    id: wholeNumberField.optional(),
    choices: jsonField(readChoicesSchema).optional(),
  }),
  ({ id, choices, ...query }) => previewSource(query, { id, choices }),
);
