import { z } from 'zod';
import { loadUpload } from '../../../../../lib/readers/input-file';
import { jsonField, readChoicesSchema } from '../../../../../lib/sources/choices';
import { previewFile } from '../../../../../lib/sources/dropped-file';
import { previewRoute } from '../../matching/preview-route';

export const POST = previewRoute(
  z.object({ file: z.file(), choices: jsonField(readChoicesSchema).optional() }),
  async ({ file, choices }) => previewFile(await loadUpload(file), choices),
);
