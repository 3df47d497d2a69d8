import type { CatalogChange, Device } from '@miradouro/domain/api/alerts';
import { hash } from 'node:crypto';
import { ANNOUNCEMENT_LIST } from './announcements';
import { readCatalogVersion } from './catalog';
import { pool, transaction } from './pool';

// A token is a long random secret, so a fast hash is enough.
function hashOf(token: string | null): Buffer | null {
  return token === null ? null : hash('sha256', token, 'buffer');
}

/**
 * Stores what a device follows, or deletes its record when that is nothing.
 * Gives the catalog version, or null when the record has a token and the caller showed another.
 */
export function saveDevice(
  id: string,
  device: Device,
  earlierToken: string | null,
): Promise<string | null> {
  return transaction(async (db) => {
    const { rowCount } = await db.query(
      `insert into devices (id, push_token_hash, language, kinds) values ($1, $2, $3, $4)
       on conflict (id) do update
         set push_token_hash = $2, language = $3, kinds = $4, updated_at = now()
         where devices.push_token_hash is null or devices.push_token_hash in ($2, $5)`,
      [id, hashOf(device.pushToken), device.language, device.kinds, hashOf(earlierToken)],
    );
    if (rowCount === 0) return null;
    const version = await readCatalogVersion(db);
    if (device.themeIds.length === 0) {
      await db.query('delete from devices where id = $1', [id]);
    } else {
      await db.query(
        `with unfollowed as (
           delete from device_themes where device_id = $1 and theme_id <> all($2))
         insert into device_themes (device_id, theme_id, followed_version)
         select $1, unnest($2::text[]), $3 on conflict do nothing`,
        [id, device.themeIds, version],
      );
    }
    return version;
  });
}

/** What a device missed after a version. Null unless the token is that device's. */
export async function readAlerts(
  id: string,
  token: string,
  after: string,
): Promise<CatalogChange | null> {
  // One statement, so that the cursor covers exactly the items that come with it.
  const { rows } = await pool().query<CatalogChange>(
    `select (select version from catalog_state) as "catalogVersion",
       (select ${ANNOUNCEMENT_LIST}
        from device_themes t join announcements a using (theme_id)
        where t.device_id = d.id and a.kind = any(d.kinds)
          and a.catalog_version > $3 and a.catalog_version > t.followed_version) as items
     from devices d where d.id = $1 and d.push_token_hash = $2`,
    [id, hashOf(token), after],
  );
  return rows[0] ?? null;
}
