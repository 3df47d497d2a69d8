import type { Observation } from '@miradouro/domain/api/observations';
import type { Data } from '@miradouro/mobile/lib/data';
import type { OwnRequest, RequestFields } from '@miradouro/mobile/lib/sync/request-queue';
import { syncStateOf, type SyncState } from '@miradouro/mobile/lib/sync/saved-store';
import { seriesOf } from '@miradouro/mobile/lib/sync/series-copy';

export function savedState({ saved, published }: Data, id: string): SyncState | undefined {
  const entry = saved.get(id);
  return entry && syncStateOf(entry, published.store.getState().catalog);
}

export function savedFigures({ saved }: Data, id: string): Observation[] | null {
  const copy = saved.get(id)?.copy;
  return copy ? seriesOf(copy).observations : null;
}

export function ownRequests({ requests }: Data): OwnRequest[] {
  return [...requests.store.getState().values()];
}

export function requestTitled(title: string): RequestFields {
  return { title, description: '', themeId: null, email: null };
}
