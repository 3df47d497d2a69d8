import type { IndicatorRequest, RequestProgress } from '@miradouro/domain/api/requests';
import { LIMITS } from '../http/limits';
import { pool, transaction } from './pool';
import { countCall } from './rate-limit';
import { isoInstant, onlyRow } from './sql';

interface Sender {
  deviceId: string;
  network: string;
}

type Receipt = { reference: string };

/** Stores a request once. Sent again, it gets the same reference and counts against no limit. */
export function receiveRequest(
  request: IndicatorRequest,
  { deviceId, network }: Sender,
): Promise<Receipt | { waitSeconds: number }> {
  const { localId, title, description, themeId, email } = request;
  return transaction(async (db) => {
    await db.query('select pg_advisory_xact_lock(uuid_hash_extended($1, 0))', [localId]);
    const earlier = await db.query<Receipt>('select reference from requests where local_id = $1', [
      localId,
    ]);
    if (earlier.rows[0]) return earlier.rows[0];

    // A device that is over its own limit does not use up that of its neighbours.
    const waitSeconds =
      (await countCall(db, LIMITS.requestsByDevice, deviceId.toLowerCase())) ||
      (await countCall(db, LIMITS.requestsByNetwork, network));
    if (waitSeconds > 0) return { waitSeconds };

    return onlyRow(
      await db.query<Receipt>(
        `insert into requests (local_id, device_id, title, description, theme_id, email)
         values ($1, $2, $3, $4, $5, $6) returning reference`,
        [localId, deviceId, title, description, themeId, email],
      ),
    );
  });
}

/** A device's own requests, newest first. */
export async function readRequestProgress(deviceId: string): Promise<RequestProgress[]> {
  const { rows } = await pool().query<RequestProgress>(
    `select local_id as "localId", reference, status, reply,
       ${isoInstant('updated_at')} as "updatedAt"
     from requests where device_id = $1 order by id desc`,
    [deviceId],
  );
  return rows;
}
