import { levels, pino, stdTimeFunctions, type Logger } from 'pino';
import { processWide } from './process-wide';

const DEVICE_ID_OR_EMAIL =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|(?<!\\)[\w.+-]{1,64}@[a-z][\w-]*(\.[\w-]+)+/gi;

// PostgreSQL puts the offending row in an error's other fields, so only these are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { name, code, message, stack };
}

function openLog(): Logger {
  // A wrong LOG_LEVEL is reported by `settings()`, which needs the process to get that far.
  const level = ['silent', ...Object.keys(levels.values)].find(
    (name) => name === process.env.LOG_LEVEL,
  );
  return pino({
    level: level ?? 'info',
    timestamp: stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError },
    hooks: { streamWrite: (line) => line.replace(DEVICE_ID_OR_EMAIL, '[hidden]') },
  });
}

/** Writes one JSON object a line. Pass an error as `{ err }`. */
export const log = processWide('log', openLog);
