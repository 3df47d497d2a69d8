import { shiftPeriod } from '@miradouro/domain/figures/period';
import type { Actor } from '@miradouro/server/lib/db/audit';
import {
  draftContent,
  type DraftContent,
  type IndicatorInput,
  type ObservationInput,
} from '@miradouro/server/lib/publishing/content';
import { runScript } from '../scripts';

export const TESTER: Actor = { kind: 'staff', name: 'Tester' };

export function monthlyIndicator(id: string, themeId = 'tourism'): IndicatorInput {
  return {
    id,
    themeId,
    subthemeCode: 'main',
    namePt: `Série ${id}`,
    nameEn: `Series ${id}`,
    unit: 'N.º',
    periodicity: 'monthly',
    decimals: 0,
  };
}

export function figure(indicatorId: string, period: string, value: number): ObservationInput {
  return { indicatorId, period, value: String(value), status: 'final' };
}

/** Two themes. `nights` counts from 1 to 144 over 2012 to 2023, and `births` has one value. */
export const SMALL_REGION = draftContent({
  themes: [
    { id: 'tourism', namePt: 'Turismo', nameEn: 'Tourism' },
    { id: 'population', namePt: 'População' },
  ],
  subthemes: ['tourism', 'population'].map((themeId) => ({
    themeId,
    code: 'main',
    namePt: 'Geral',
  })),
  indicators: [monthlyIndicator('nights'), monthlyIndicator('births', 'population')],
  observations: [
    ...Array.from({ length: 144 }, (_, n) => figure('nights', shiftPeriod('2012-01', n), n + 1)),
    figure('births', '2023-12', 150),
  ],
});

/** A new month of `nights`, and the new indicator `guests`. */
export const NEXT_RELEASE = draftContent({
  indicators: [monthlyIndicator('guests')],
  observations: [figure('nights', '2024-01', 145), figure('guests', '2024-01', 70)],
});

/**
 * Publishes from a process of its own, now or under an embargo that ends after `embargoMs`.
 * Gives the instant from which the content is meant to be public.
 */
export async function publishFromOutside(
  databaseUrl: string,
  content: Partial<DraftContent>,
  embargoMs = 0,
): Promise<number> {
  const { stdout } = await runScript('dev/testing/publish-stdin.ts', [String(embargoMs)], {
    env: { DATABASE_URL: databaseUrl },
    input: JSON.stringify(draftContent(content)),
  });
  return Number(stdout);
}
