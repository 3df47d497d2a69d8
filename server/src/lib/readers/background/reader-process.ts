import { InputError } from '../../problems';
import type { ReaderReply, ReaderRequest } from './messages';

const OBSERVATIONS_PER_BATCH = 2000;

function reply(message: ReaderReply): Promise<unknown> {
  return new Promise((resolve) => process.send?.(message, resolve));
}

/** Sends a list and leaves it empty. */
async function sendInBatches<Item>(items: Item[], weigh: (item: Item) => number): Promise<void> {
  let batch: Item[] = [];
  let weight = 0;
  for (const item of items.splice(0)) {
    batch.push(item);
    weight += weigh(item);
    if (weight < OBSERVATIONS_PER_BATCH) continue;
    await reply({ batch });
    [batch, weight] = [[], 0];
  }
  await reply({ batch });
}

async function read(request: ReaderRequest): Promise<unknown> {
  if ('files' in request) {
    const { readImportFiles } = await import('../import-tables');
    const reading = readImportFiles(request.files);
    await sendInBatches(reading.content.observations, () => 1);
    return reading;
  }
  const { readStatisticalFile } = await import('../statistical-file');
  const reading = readStatisticalFile(request.file, request.options);
  if ('series' in reading)
    await sendInBatches(reading.series, ({ observations }) => observations.length);
  return reading;
}

process.once('message', async (request: ReaderRequest) => {
  try {
    await reply({ result: await read(request) });
  } catch (error) {
    await reply(error instanceof InputError ? { problems: error.problems } : { failure: error });
  }
});
