import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { SearchScreen } from './search-screen';

const type = (query) => fireEvent.changeText(screen.getByRole('searchbox'), query);

test('finds an indicator despite a typo, and opens it', async () => {
  const { address } = await renderInApp(<SearchScreen />);
  type('residnet');
  await userEvent.press(await screen.findByLabelText('Resident population, 2025: 254,300 persons'));
  expect(address()).toBe('/indicator/residents');
});

test('with no results, offers the request form filled in', async () => {
  const { address } = await renderInApp(<SearchScreen />);
  type('whales');
  await userEvent.press(await screen.findByRole('link', { name: 'Request this indicator' }));
  expect(address()).toBe('/settings/request?title=whales');
});

test('with a word too many, offers the search without it', async () => {
  await renderInApp(<SearchScreen />);
  type('resident whales');
  await userEvent.press(await screen.findByRole('button', { name: 'resident' }));
  expect(await screen.findByLabelText(/^Resident population, /)).toBeOnTheScreen();
});

test('remembers the words last typed, though the results stayed the same', async () => {
  await renderInApp(<SearchScreen />);
  type('resid');
  await screen.findByLabelText(/^Resident population, /);
  type('resident');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  type('');
  expect(await screen.findByRole('button', { name: 'resident' })).toBeOnTheScreen();
});
