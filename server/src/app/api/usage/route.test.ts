import { beforeAll, expect, test } from 'vitest';
import { withTestDatabase } from '../../../../../dev/testing/database';
import { callRoute, publishHere } from '../../../../../dev/testing/routes';
import { SMALL_REGION } from '../../../../../dev/testing/small-region';
import { pool } from '../../../lib/db/pool';
import { LIMITS } from '../../../lib/http/limits';
import { POST } from './route';

withTestDatabase();
beforeAll(async () => void (await publishHere(SMALL_REGION)));

function send(...entries) {
  const counts = entries.map(([indicatorId, action, count]) => ({ indicatorId, action, count }));
  return callRoute(POST, { headers: { 'X-Client-Address': '203.0.113.7' }, body: { counts } });
}

test('adds counts up by indicator and action, and leaves unknown indicators out', async () => {
  const replies = await Promise.all([
    send(['nights', 'open', 2], ['nights', 'open', 3], ['births', 'export', 1]),
    send(['births', 'export', 4], ['nothing', 'open', 9], ['nights', 'open', 1]),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([204, 204]);
  const { rows } = await pool().query({
    text: 'select indicator_id, action, sum(count)::int from usage_counts group by 1, 2 order by 1',
    rowMode: 'array',
  });
  expect(rows).toEqual([
    ['births', 'export', 5],
    ['nights', 'open', 6],
  ]);
});

test('limits an address without storing it', async () => {
  await send();
  const { rows } = await pool().query('update rate_limits set points = $1 returning key', [
    LIMITS.usage.calls,
  ]);
  expect(rows).toEqual([{ key: expect.not.stringContaining('203.0.113.7') }]);
  expect((await send()).status).toBe(429);
});
