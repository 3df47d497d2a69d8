'use server';

import { z } from 'zod';
import { optionalText } from '../../../../lib/desk/fields';
import { loadUpload } from '../../../../lib/readers/input-file';
import { jsonField, selectionSchema } from '../../../../lib/sources/choices';
import { draftReleases, draftSeries } from '../../../../lib/sources/dropped-file';
import { staffAction } from '../../../../lib/staff/guard';
import { intoDraft } from '../drafts/into-draft';

const upload = z.object({ file: z.file(), draftId: optionalText().optional() });
const series = upload.extend({ selection: jsonField(selectionSchema) });
const releases = upload.extend({
  themes: jsonField(z.record(z.string(), optionalText())),
  time: z.iso.time({ precision: -1 }).or(z.literal('')).default(''),
});

export const takeSeries = staffAction(
  'editor',
  series,
  async ({ file, draftId, selection }, desk) =>
    draftSeries(await loadUpload(file), selection, (content) =>
      intoDraft(content, { id: draftId, title: file.name }, desk),
    ),
);

export const takeReleases = staffAction(
  'editor',
  releases,
  async ({ file, draftId, ...picks }, desk) =>
    draftReleases(await loadUpload(file), picks, (content) =>
      intoDraft(content, { id: draftId, title: file.name }, desk),
    ),
);
