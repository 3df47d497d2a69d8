import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { refuse } from '../problems';
import { LIMITS } from './limits';
import { say } from './words';

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

export const CALENDAR_START = /^\s*BEGIN:VCALENDAR/i;
export const JSON_START = /^\s*(?:\{|\[\s*(?:[[\]{"\d]|$))/;

const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';
const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'],
  // A file's first accent may be on its last line.
  maxBytes: LIMITS.fileBytes,
};

function bufferOf({ bytes }: InputFile): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Callers that know a file's size can refuse it before they load it. */
export function checkFileSize(file: string, size: number): void {
  if (size > LIMITS.fileBytes)
    refuse(
      say((w) => w.tooLarge),
      { file },
    );
}

export async function loadUpload(file: File): Promise<InputFile> {
  checkFileSize(file.name, file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export interface Workbook {
  bytes: Buffer;
  zipped: boolean;
}

/** Gives a file's text, or its bytes if it is a workbook. The content decides, never the name. */
export function openFile(file: InputFile): string | Workbook {
  const origin = { file: file.name };
  checkFileSize(file.name, file.bytes.length);
  const bytes = bufferOf(file);
  const signature = bytes.toString('hex', 0, 4);
  if ([ZIP_SIGNATURE, XLS_SIGNATURE].includes(signature)) {
    return { bytes, zipped: signature === ZIP_SIGNATURE };
  }
  // PDF, PNG, JPEG and gzip.
  if (/^(25504446|89504e47|ffd8ff|1f8b)/.test(signature))
    refuse(
      say((w) => w.notData),
      origin,
    );
  const text = iconv.decode(bytes, chardet.detect(bytes, DETECTION).encoding ?? 'utf8');
  if (!/\S/.test(text))
    refuse(
      say((w) => w.empty),
      origin,
    );
  if (/^\s*<[!?a-z]/i.test(text))
    refuse(
      say((w) => w.webPage),
      origin,
    );
  return text;
}
