import type { ItemReview, SeriesReview } from '../../../../../lib/desk/draft-review';
import type { DraftPreview } from '../../../../../lib/publishing/preview';
import type { Desk } from '../../../../../lib/staff/visitor';

/** What each part of a draft's page is drawn from. */
export interface Review {
  desk: Desk;
  preview: DraftPreview;
  series: SeriesReview[];
  items: ItemReview[];
  isCorrection: boolean;
}
