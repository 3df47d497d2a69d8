import { presentIndicator } from '@miradouro/domain/figures/present-indicator';
import { DEFAULT_SELECTION } from '@miradouro/domain/figures/selection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { sourceOf } from '../../../domain/testing/figures';
import { renderInApp } from '../../testing/render';
import { Chart } from './chart';
import { FiguresTable } from './figures-table';

const present = (source, chosen = {}) =>
  presentIndicator(source, { ...DEFAULT_SELECTION, ...chosen }, 'en');
const RESIDENTS = sourceOf('2020', [
  253_000,
  'c',
  254_300,
  { value: 255_800, status: 'provisional' },
]);
const FIFTY_YEARS = sourceOf(
  '1977-01',
  Array.from({ length: 600 }, (_, month) => month + 1),
);

describe('the chart', () => {
  const show = (presentation) =>
    renderInApp(<Chart presentation={presentation} summary="It rose." />);
  const chart = () => screen.getByRole('adjustable', { name: /^It rose\./ });
  const adjust = (actionName) =>
    fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } });

  it('opens with its summary, and steps point by point with the adjust gesture', async () => {
    await show(present(RESIDENTS));
    adjust('increment');
    expect(chart()).toHaveAccessibilityValue({ text: '2023: 255,800 persons, provisional' });
    adjust('decrement');
    expect(chart()).toHaveAccessibilityValue({ text: '2022: 254,300 persons' });
    adjust('decrement');
    expect(chart()).toHaveAccessibilityValue({ text: '2021: confidential' });
  });

  it('moves its tooltip with a tap and a drag', async () => {
    await show(present(RESIDENTS));
    const tooltip = screen.getByTestId('tooltip', { includeHiddenElements: true });
    fireEvent(chart(), 'responderGrant', { nativeEvent: { locationX: 0 } });
    expect(tooltip).toHaveTextContent('2020253,000 persons');
    fireEvent(chart(), 'responderMove', { nativeEvent: { locationX: 2000 } });
    expect(tooltip).toHaveTextContent('2023 · provisional255,800 persons');
  });

  it('draws 600 bars as one path', async () => {
    await show(present(FIFTY_YEARS, { range: 'all', chart: 'bar' }));
    expect(screen.UNSAFE_getByType(Path).props.d.match(/M/g)).toHaveLength(600);
  });

  it('says when there is nothing to draw', async () => {
    await show(present(sourceOf('2020', [null, 'c'])));
    expect(screen.getByText('No figures to draw in this range')).toBeOnTheScreen();
  });
});

describe('the table', () => {
  const show = (presentation) => renderInApp(<FiguresTable presentation={presentation} />);
  const sentences = () =>
    screen.getAllByLabelText(/\d{4}: /).map(({ props }) => props.accessibilityLabel);

  it('reads each row as a sentence, newest first, and explains its markers', async () => {
    await show(present(RESIDENTS));
    expect(sentences()).toEqual([
      '2023: 255,800 persons, provisional. Change on 2022: +1,500 persons, +0.6%.',
      '2022: 254,300 persons.',
      '2021: confidential.',
      '2020: 253,000 persons.',
    ]);
    expect(screen.getByText('p provisional · c confidential')).toBeOnTheScreen();
  });

  it('unfolds to every row', async () => {
    await show(present(FIFTY_YEARS, { range: '10y' }));
    expect(sentences()).toHaveLength(6);
    fireEvent.press(screen.getByRole('button', { name: 'Show all 120 periods' }));
    await waitFor(() => expect(sentences()).toHaveLength(120), { timeout: 60_000 });
  });

  it.each([
    ['a tap', () => fireEvent.press(screen.getByText('254,300'))],
    [
      "the screen reader's action",
      () =>
        fireEvent(screen.getByLabelText(/^2022: .*revised/), 'accessibilityAction', {
          nativeEvent: { actionName: 'value' },
        }),
    ],
  ])('shows a revision on %s', async (_, open) => {
    const revision = {
      period: '2022',
      previousValue: 254_000,
      previousStatus: 'estimate',
      revisedAt: '2024-06-14T12:00:00.000Z',
      reasonPt: 'Censos.',
      reasonEn: 'The census replaced the estimate.',
    };
    await show(present({ ...RESIDENTS, series: { ...RESIDENTS.series, revisions: [revision] } }));
    open();
    for (const text of ['254,000 persons (estimate)', 'Until 14 Jun 2024', revision.reasonEn]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});
