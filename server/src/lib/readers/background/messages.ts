import type { Problem } from '../../problems';
import type { InputFile } from '../input-file';
import type { ReadOptions } from '../reading';

export type ReaderRequest = { files: InputFile[] } | { file: InputFile; options: ReadOptions };

/**
 * The long list of a result (observations or series) comes first, in batches, because the server
 * would stall while it decoded one message of a million items.
 */
export type ReaderReply<Result = unknown, Item = unknown> =
  { batch: Item[] } | { result: Result } | { problems: Problem[] } | { failure: unknown };
