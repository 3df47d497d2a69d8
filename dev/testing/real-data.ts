import { resolve } from 'node:path';
import { PROJECT_ROOT } from '../scripts';

/** A path inside the folder of real statistics, which is kept outside the repository. */
export function realDataPath(...parts: string[]): string {
  return resolve(PROJECT_ROOT, process.env.REAL_DATA_DIR ?? '../shared/data', ...parts);
}
