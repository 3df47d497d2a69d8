import { spawn } from 'node:child_process';
import pLimit from 'p-limit';
import { InputError } from '../../problems';
import { processWide } from '../../process-wide';
import type { ObservationInput } from '../../publishing/content';
import type { ImportReading } from '../import-tables';
import { checkFileSize, type InputFile } from '../input-file';
import { LIMITS, MEGABYTE } from '../limits';
import type { Reading, ReadOptions, ReadSeries } from '../reading';
import { say } from '../words';
import type { ReaderReply, ReaderRequest } from './messages';

const READERS_AT_ONCE = 2;

// The child resolves its entry by package name, since a bundled route has no path to the source.
const NODE_ARGUMENTS = [
  `--max-old-space-size=${LIMITS.heapBytes / MEGABYTE}`,
  '--import=tsx',
  '--input-type=module',
  '--eval=import "@miradouro/server/lib/readers/background/reader-process"',
];

function runReader<Result, Item>(request: ReaderRequest, file: string): Promise<[Result, Item[]]> {
  return new Promise((resolve, reject) => {
    const child = spawn(process.execPath, NODE_ARGUMENTS, {
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      serialization: 'advanced',
    });
    const deadline = setTimeout(() => child.kill('SIGKILL'), LIMITS.seconds * 1000);
    const items: Item[] = [];
    let errorOutput = '';
    child.stderr?.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
    child.on('message', (reply: ReaderReply<Result, Item>) => {
      if ('batch' in reply) items.push(...reply.batch);
      else if ('result' in reply) resolve([reply.result, items]);
      else reject('problems' in reply ? new InputError(reply.problems) : reply.failure);
    });
    child.on('error', reject);
    child.on('close', (_code, signal) => {
      clearTimeout(deadline);
      // Node aborts when it runs out of heap.
      const hitLimit = signal === 'SIGKILL' || signal === 'SIGABRT';
      reject(
        hitLimit
          ? new InputError([{ origin: { file }, message: say((w) => w.tooHeavy) }])
          : new Error(`The file reader stopped: ${errorOutput}`),
      );
    });
    child.send(request);
  });
}

function queueReader<Result, Item>(
  request: ReaderRequest,
  files: InputFile[],
): Promise<[Result, Item[]]> {
  for (const { name, bytes } of files) checkFileSize(name, bytes.length);
  const inTurn = processWide('file-readers', () => pLimit(READERS_AT_ONCE));
  return inTurn(() => runReader<Result, Item>(request, files.map(({ name }) => name).join(', ')));
}

/** `readImportFiles` in a process of its own. Past a limit of size, memory or time, it throws. */
export async function readImportFilesInBackground(files: InputFile[]): Promise<ImportReading> {
  const [{ content, ...rest }, observations] = await queueReader<ImportReading, ObservationInput>(
    { files },
    files,
  );
  return { content: { ...content, observations }, ...rest };
}

/** `readStatisticalFile` in a process of its own. */
export async function readStatisticalFileInBackground(
  file: InputFile,
  options: ReadOptions = {},
): Promise<Reading> {
  const [reading, series] = await queueReader<Reading, ReadSeries>({ file, options }, [file]);
  return 'series' in reading ? { ...reading, series } : reading;
}
