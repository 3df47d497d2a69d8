import { screen } from '@testing-library/react-native';
import { openApp } from '../../testing/open-app';

const QUERY = '?range=all&view=index&base=2023';

it.each(['/i/residents', '/i/residents/data.csv'])(
  'opens %s on its indicator, with its range and view',
  async (path) => {
    const { address } = await openApp(path + QUERY);
    expect(await screen.findByRole('button', { name: 'Base period: 2023' })).toBeOnTheScreen();
    expect(address()).toBe(`/indicator/residents${QUERY}`);
  },
);
