import type { InputFile } from '@miradouro/server/lib/readers/input-file';
import type { Reading, ReadOptions } from '@miradouro/server/lib/readers/reading';
import { readStatisticalFile } from '@miradouro/server/lib/readers/statistical-file';

/** For `vi.mock`: the same reading, without the second that a process takes to start. */
export async function readStatisticalFileInBackground(
  file: InputFile,
  options?: ReadOptions,
): Promise<Reading> {
  return readStatisticalFile(file, options);
}
