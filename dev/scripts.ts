import { execa, type Options, type ResultPromise } from 'execa';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

export type Script = ResultPromise<{ all: true; reject?: boolean }>;

/** Runs one of the project's TypeScript files in a process of its own, as the npm scripts do. */
export function runScript(
  file: string,
  args: string[],
  options: Pick<Options, 'env' | 'reject' | 'input'>,
): Script {
  return execa(process.execPath, ['--import', 'tsx', file, ...args], {
    cwd: PROJECT_ROOT,
    all: true,
    ...options,
  });
}
