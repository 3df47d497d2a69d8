import type { Catalog } from '@miradouro/domain/api/catalog';
import type { Series } from '@miradouro/domain/api/observations';
import { pool } from '../db/pool';
import { promptly } from '../db/promptly';
import { readSeries } from '../db/series';
import { publicStore } from './store';

export async function currentCatalog(): Promise<Catalog> {
  return (await publicStore().current()).catalog;
}

/** The whole series, never older than the catalog. Null for an unknown or retired indicator. */
export async function currentSeries(indicatorId: string): Promise<Series | null> {
  const { indicators } = await publicStore().current();
  return indicators.has(indicatorId) ? promptly(() => readSeries(pool(), indicatorId)) : null;
}
