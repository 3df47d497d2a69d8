import type { ReleaseState } from '@miradouro/domain/api/releases';
import type { Periodicity } from '@miradouro/domain/figures/period';
import type { Status } from '@miradouro/domain/figures/status';
import type { Origin } from '../problems';

// An optional field that is left out keeps what is published, or takes its default when new.

interface Traced {
  origin?: Origin;
}

export interface ThemeInput extends Traced {
  id: string;
  namePt: string;
  nameEn?: string;
  icon?: string;
}

export interface SubthemeInput extends Traced {
  themeId: string;
  code: string;
  namePt: string;
  nameEn?: string;
}

export interface IndicatorInput extends Traced {
  id: string;
  themeId: string;
  subthemeCode: string;
  namePt: string;
  nameEn?: string;
  definitionPt?: string;
  definitionEn?: string;
  unit: string;
  unitEn?: string;
  periodicity: Periodicity;
  decimals: number;
  source?: string;
}

export interface ObservationInput extends Traced {
  indicatorId: string;
  period: string;
  /** Decimal text with a point, so that no digit is lost. Always null when confidential. */
  value: string | null;
  status: Status | 'withdrawn';
  break?: boolean;
}

export interface PublicationInput extends Traced {
  id: string;
  titlePt: string;
  titleEn?: string;
  themeId: string;
  /** ISO 8601. Without an offset, it is in the authority's time zone. */
  publishedAt: string;
  url: string;
}

export interface ReleaseInput extends Traced {
  id: string;
  titlePt: string;
  titleEn?: string;
  themeId: string;
  /** ISO 8601. Without an offset, it is in the authority's time zone. */
  scheduledAt: string;
  state?: ReleaseState;
  indicatorIds?: string[];
}

/** What every way in (command line, desk, source, sample) hands to publishing. Order is kept. */
export interface DraftContent {
  themes: ThemeInput[];
  subthemes: SubthemeInput[];
  indicators: IndicatorInput[];
  observations: ObservationInput[];
  publications: PublicationInput[];
  releases: ReleaseInput[];
}

export function draftContent(parts: Partial<DraftContent> = {}): DraftContent {
  return {
    themes: [],
    subthemes: [],
    indicators: [],
    observations: [],
    publications: [],
    releases: [],
    ...parts,
  };
}

/** All of a content but its figures. */
export type Items = Omit<DraftContent, 'observations'>;
export type ItemKind = keyof Items;
export type Item = Items[ItemKind][number];

export const ITEM_KINDS: readonly ItemKind[] = [
  'themes',
  'subthemes',
  'indicators',
  'publications',
  'releases',
];

export function keyOf(item: { id: string } | { themeId: string; code: string }): string {
  return 'id' in item ? item.id : `${item.themeId}:${item.code}`;
}

/** The fields that an item sets. */
export function givenFields<Input extends Traced>(item: Input): Omit<Input, 'origin'> {
  const given = Object.entries(item).filter(
    ([field, value]) => field !== 'origin' && value !== undefined,
  );
  return Object.fromEntries(given) as Omit<Input, 'origin'>;
}
