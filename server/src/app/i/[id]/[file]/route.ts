import { PUBLIC_FILES } from '@miradouro/domain/export/links';
import { apiRoute } from '../../../../lib/http/api-route';
import { HttpProblem } from '../../../../lib/http/problem';
import { sharedReply } from '../../../../lib/shared-page/reply';

export const GET = apiRoute<{ id: string; file: string }>((request, { id, file }) => {
  const known = PUBLIC_FILES.find((name) => name === file);
  if (!known) throw new HttpProblem(404, `An indicator's files are ${PUBLIC_FILES.join(', ')}.`);
  return sharedReply(request, id, known);
});
