import { defineWords } from '../language';

export const STATUSES = ['final', 'provisional', 'estimate', 'confidential'] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_MARKERS: Record<Status, string> = {
  final: '',
  provisional: 'p',
  estimate: 'e',
  confidential: 'c',
};

export const statusWords = defineWords<Record<Status, string>>({
  en: {
    final: 'final',
    provisional: 'provisional',
    estimate: 'estimate',
    confidential: 'confidential',
  },
  pt: {
    final: 'definitivo',
    provisional: 'provisório',
    estimate: 'estimativa',
    confidential: 'confidencial',
  },
});
