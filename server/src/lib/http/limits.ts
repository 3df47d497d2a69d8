import { pool } from '../db/pool';
import { promptly } from '../db/promptly';
import { countCall, type RateLimit } from '../db/rate-limit';
import { clientNetwork } from './client-address';
import { tooManyRequests } from './problem';

// An office or a mobile carrier puts many people behind one address, so those limits are wide.
export const LIMITS = {
  requestsByDevice: { name: 'requests-by-device', calls: 20, seconds: 3600 },
  requestsByNetwork: { name: 'requests', calls: 120, seconds: 600 },
  devices: { name: 'devices', calls: 6000, seconds: 600 },
  usage: { name: 'usage', calls: 600, seconds: 60 },
} satisfies Record<string, RateLimit>;

export async function limitByNetwork(request: Request, limit: RateLimit): Promise<void> {
  const network = clientNetwork(request.headers);
  const waitSeconds = await promptly(() => countCall(pool(), limit, network));
  if (waitSeconds > 0) throw tooManyRequests(waitSeconds);
}
