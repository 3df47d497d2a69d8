import { instantSchema } from '@miradouro/domain/api/fields';
import {
  indicatorRequestSchema,
  requestProgressSchema,
  type IndicatorRequest,
} from '@miradouro/domain/api/requests';
import { foldText } from '@miradouro/domain/text';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Api } from '../api/client';
import type { Clock } from '../clock';
import { decode, encode, type Disk } from '../storage/disk';
import { coalesce } from './coalesce';

export const REQUEST_PREFIX = 'request/';
const DUPLICATE_WINDOW = 24 * 60 * 60 * 1000;

const ownRequestSchema = z.object({
  request: indicatorRequestSchema,
  createdAt: instantSchema,
  state: z.enum(['queued', 'sent', 'failed']),
  reference: z.string().nullable(),
  /** What the authority has made of it. */
  progress: requestProgressSchema.nullable(),
});
export type OwnRequest = z.infer<typeof ownRequestSchema>;
const FORMAT = { version: 1, schema: ownRequestSchema };

export type RequestFields = Omit<IndicatorRequest, 'localId'>;
type Submission = { localId: string } | { problem: 'duplicate' | 'storage' };

export interface RequestQueue {
  store: StoreApi<ReadonlyMap<string, OwnRequest>>;
  /** Resolves once the request is on the disk. `replaces` names a failed one that was edited. */
  submit: (fields: RequestFields, replaces?: string) => Promise<Submission>;
  discard: (localId: string) => Promise<void>;
  /** Sends what is queued, and fetches the status of what was sent. */
  sync: () => Promise<void>;
  /** Takes in what another browser tab wrote. */
  adopt: (localId: string, text: string | null) => void;
}

/** Each request has a key of its own, so two browser tabs cannot overwrite each other's. */
export async function openRequestQueue(
  disk: Disk,
  api: Api,
  { clock, randomId }: { clock: Clock; randomId: () => string },
): Promise<RequestQueue> {
  const store = createStore<ReadonlyMap<string, OwnRequest>>(() => new Map());
  const all = (): OwnRequest[] => [...store.getState().values()];
  const sending = new Set<string>();
  const inTurn = pLimit(1);

  function show(localId: string, entry: OwnRequest | null): void {
    const entries = new Map(store.getState());
    if (entry) entries.set(localId, entry);
    else entries.delete(localId);
    store.setState(entries, true);
  }

  function write(entry: OwnRequest): Promise<boolean> {
    return disk.write(REQUEST_PREFIX + entry.request.localId, encode(FORMAT, entry));
  }

  // If this write fails, the next launch sends the request again and gets the same reference.
  async function amend(localId: string, changes: Partial<OwnRequest>): Promise<void> {
    const entry = store.getState().get(localId);
    if (!entry) return;
    const amended = { ...entry, ...changes };
    show(localId, amended);
    await write(amended);
  }

  async function send({ request }: OwnRequest): Promise<void> {
    if (sending.has(request.localId)) return;
    sending.add(request.localId);
    // The client retries everything but a refusal.
    const reference = await api.sendRequest(request).catch(() => null);
    sending.delete(request.localId);
    await amend(request.localId, { state: reference === null ? 'failed' : 'sent', reference });
  }

  const fetchProgress = coalesce(async () => {
    if (!all().some(({ state }) => state === 'sent')) return;
    // Without an answer, the statuses that we hold stand until the next sync.
    for (const progress of await api.requestProgress({ attempts: 1 }).catch(() => [])) {
      const { localId, reference } = progress;
      if (shallow(store.getState().get(localId)?.progress, progress)) continue;
      await amend(localId, { state: 'sent', reference, progress });
    }
  });

  function isDuplicate(title: string): boolean {
    return all().some(
      ({ request, state, createdAt }) =>
        state !== 'failed' &&
        foldText(request.title) === foldText(title) &&
        Math.abs(clock.now().getTime() - Date.parse(createdAt)) < DUPLICATE_WINDOW,
    );
  }

  async function discard(localId: string): Promise<void> {
    if (await disk.remove([REQUEST_PREFIX + localId])) show(localId, null);
  }

  async function submit(fields: RequestFields, replaces = ''): Promise<Submission> {
    if (isDuplicate(fields.title)) return { problem: 'duplicate' };
    const replaced = store.getState().get(replaces);
    const failed = replaced?.state === 'failed' ? replaced.request : null;
    // The server may hold it from an attempt whose reply was lost, so the same text keeps its ID.
    const isUnedited = shallow(failed, { ...fields, localId: replaces });
    const localId = isUnedited ? replaces : randomId();
    const entry: OwnRequest = {
      request: { ...fields, localId },
      createdAt: clock.now().toISOString(),
      state: 'queued',
      reference: null,
      progress: null,
    };
    if (!(await write(entry))) return { problem: 'storage' };
    show(localId, entry);
    void send(entry);
    if (failed && !isUnedited) await discard(replaces);
    return { localId };
  }

  const adopt: RequestQueue['adopt'] = (localId, text) => show(localId, decode(FORMAT, text));
  for (const [localId, text] of await disk.readAll(REQUEST_PREFIX)) adopt(localId, text);

  return {
    store,
    adopt,
    discard,
    // One at a time, so that a double tap meets the duplicate rule.
    submit: (fields, replaces) => inTurn(submit, fields, replaces),
    sync: () => {
      for (const entry of all()) if (entry.state === 'queued') void send(entry);
      return fetchProgress();
    },
  };
}
