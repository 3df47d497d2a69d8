import type { Translated } from '@miradouro/domain/language';
import { recordAudit, type Actor } from '../db/audit';
import { refuseAny } from '../problems';
import type { IndicatorInput } from './content';
import { editStructure, existing, saveItem, type SaveOptions } from './edit-items';
import { checkReason } from './field-rules';

export function saveIndicator(indicator: IndicatorInput, options: SaveOptions): Promise<void> {
  return saveItem('indicators', indicator, options);
}

/** Takes an indicator out of the catalog, with a public reason. Its figures are kept. */
export function retireIndicator(id: string, reason: Translated, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    const { retiredReasonPt, retiredReasonEn } = existing(published, 'indicators', id);
    refuseAny(checkReason(reason, 'required'));
    if (retiredReasonPt === reason.pt && retiredReasonEn === reason.en) return;
    await change.db.query(
      `update indicators set retired_at = coalesce(retired_at, $2), last_updated = $2,
         retired_reason_pt = $3, retired_reason_en = $4 where id = $1`,
      [id, change.at, reason.pt, reason.en],
    );
    change.isPublic = true;
    await recordAudit(change.db, { actor, action: 'indicator.retired', subject: id });
  });
}

export function restoreIndicator(id: string, actor: Actor): Promise<void> {
  return editStructure(async (change, published) => {
    if (!existing(published, 'indicators', id).retiredAt) return;
    await change.db.query(
      `update indicators set retired_at = null, last_updated = $2,
         retired_reason_pt = '', retired_reason_en = '' where id = $1`,
      [id, change.at],
    );
    change.isPublic = true;
    await recordAudit(change.db, { actor, action: 'indicator.restored', subject: id });
  });
}
