import { recordAudit, type Actor } from '../db/audit';
import { refuse } from '../problems';
import type { PublicationInput } from './content';
import { saveItem, type SaveOptions } from './edit-items';
import { changeCatalog } from './gate';
import { unknownCode } from './words';

export function savePublication(
  publication: PublicationInput,
  options: SaveOptions,
): Promise<void> {
  return saveItem('publications', publication, options);
}

export function removePublication(id: string, actor: Actor): Promise<void> {
  return changeCatalog(async (change) => {
    const { rows } = await change.db.query<{ visible: boolean }>(
      'delete from publications where id = $1 returning visible',
      [id],
    );
    change.isPublic = rows[0]?.visible ?? refuse(unknownCode('publications', id));
    await recordAudit(change.db, { actor, action: 'publication.removed', subject: id });
  });
}
