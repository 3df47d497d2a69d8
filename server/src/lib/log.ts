import { pino } from 'pino';
import { processWide } from './process-wide';

export const log = processWide('log', () => pino({ level: process.env.LOG_LEVEL ?? 'info' }));
