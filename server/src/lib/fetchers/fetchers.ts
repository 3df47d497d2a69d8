import { z } from 'zod';
import { optionalText, requiredText } from '../desk/fields';
import { download, Throttled, type Download, type Validators } from './download';
import { eurostat } from './eurostat';
import type { Fetcher, SourceRequest } from './fetcher';
import { file } from './file';
import { awaitTurn, restHost } from './host-turns';
import { ine } from './ine';
import { pxweb } from './pxweb';

export const sourceQuerySchema = z.object({
  kind: z.enum(['ine', 'eurostat', 'pxweb', 'file']),
  address: requiredText(2000),
  filter: optionalText().default(''),
});
export type SourceQuery = z.output<typeof sourceQuerySchema>;
export type SourceKind = SourceQuery['kind'];

export const FETCHERS: Record<SourceKind, Fetcher> = { ine, eurostat, pxweb, file };

export function requestFor(query: SourceQuery): SourceRequest {
  return FETCHERS[query.kind].request(query);
}

/** Calls a service in its turn. Null means that nothing changed since `validators` were given. */
export async function fetchPolitely(
  kind: SourceKind,
  request: SourceRequest,
  validators?: Validators,
): Promise<Download | null> {
  const { host } = request.url;
  await awaitTurn(host, FETCHERS[kind].secondsBetweenCalls);
  try {
    return await download(request, validators);
  } catch (error) {
    if (error instanceof Throttled) await restHost(host, error.seconds);
    throw error;
  }
}
