import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySelection } from '../../testing/figures';
import { DEFAULT_SELECTION, readSelection, selectionQuery } from './selection';

it('reads back the selection that it wrote in an address', () => {
  fc.assert(
    fc.property(
      anySelection,
      fc.constantFrom(null, '2019', '2020-Q2', '2021-05'),
      (chosen, base) => {
        const selection = { ...chosen, base: chosen.view === 'index' ? base : null };
        const parameters = new URLSearchParams(selectionQuery(selection));
        expect(readSelection(Object.fromEntries(parameters))).toEqual(selection);
      },
    ),
  );
});

it('leaves defaults, and a base that no index uses, out of the address', () => {
  expect(selectionQuery({ ...DEFAULT_SELECTION, base: '2019' })).toBe('');
  expect(selectionQuery({ ...DEFAULT_SELECTION, view: 'index', base: '2019' })).toBe(
    '?view=index&base=2019',
  );
});

it('opens a damaged address with the defaults', () => {
  expect(readSelection({ range: '7y', view: ['index'], chart: 'pie' })).toEqual(DEFAULT_SELECTION);
  expect(readSelection({ view: 'index', base: '2019-13' }).base).toBeNull();
});
