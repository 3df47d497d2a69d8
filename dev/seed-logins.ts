import { addMember, listStaff } from '@miradouro/server/lib/staff/accounts';
import { DEV_LOGINS } from './logins';

/** Adds the test logins to a database that has no staff. */
export async function seedLogins(): Promise<void> {
  if ((await listStaff()).length > 0) return;
  for (const role of ['publisher', 'editor'] as const) {
    await addMember({ ...DEV_LOGINS[role], role }, { kind: 'command-line', name: 'sample' });
  }
}
