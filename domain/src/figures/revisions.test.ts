import { expect, it } from 'vitest';
import { revisionHistory } from './revisions';

const COLUMN = { unit: 'euros', decimals: 1 };
const revision = (previousValue, revisedAt) => ({
  previousValue,
  previousStatus: 'provisional',
  revisedAt,
  reasonPt: 'Novas respostas.',
  reasonEn: '',
});

it('lists what a value was, newest first', () => {
  const cell = {
    value: 12,
    status: 'final',
    revisions: [revision(10, 'March'), revision(11, 'June')],
  };
  expect(revisionHistory(cell, COLUMN, 'en')).toEqual({
    current: '12.0 euros',
    earlier: [
      { figure: '11.0 euros (provisional)', revisedAt: 'June', reason: 'Novas respostas.' },
      { figure: '10.0 euros (provisional)', revisedAt: 'March', reason: 'Novas respostas.' },
    ],
  });
});

it('adds the decimals that a small revision needs to be seen', () => {
  const cell = { value: 10.04, status: 'final', revisions: [revision(10.01, 'June')] };
  expect(revisionHistory(cell, COLUMN, 'en')).toMatchObject({
    current: '10.04 euros',
    earlier: [{ figure: '10.01 euros (provisional)' }],
  });
});

it('says that a value was withdrawn', () => {
  const cell = { value: null, status: 'final', revisions: [revision(10, 'June')] };
  expect(revisionHistory(cell, COLUMN, 'en').current).toBe('withdrawn');
});
