import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { Svg } from 'react-native-svg';
import { sourceOf } from '../../../domain/testing/figures';
import { reportOf } from '../../../domain/testing/reports';
import { renderInApp } from '../../testing/render';
import { ShareButton } from './share-button';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const { presentation } = reportOf(sourceOf('2024', [1, 2], { nameEn: 'R&D staff' }), {
  range: 'all',
});
const LINK = 'https://statistics.example/i/population?range=all&lang=en';

beforeEach(async () => {
  const services = { apiUrl: 'https://statistics.example/api' };
  await renderInApp(<ShareButton presentation={presentation} />, { services });
  await userEvent.press(screen.getByRole('button', { name: 'Share or cite' }));
});

async function choose(action: string) {
  await userEvent.press(screen.getByText(action));
  await waitFor(() => expect(screen.queryByText(action)).toBeNull());
}

test('the link goes to the share sheet where the system looks for it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await choose('Share link');
  expect(share.mock.lastCall[0][Platform.OS === 'ios' ? 'url' : 'message']).toContain(LINK);
});

test('the citation is copied with its link', async () => {
  await choose('Copy citation');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(LINK));
  expect(screen.getByText('Citation copied')).toBeOnTheScreen();
});

test('the picture is drawn with its title, and shared as a PNG', async () => {
  expect(screen.UNSAFE_queryAllByProps({ content: 'R&D staff' })).not.toEqual([]);
  screen.UNSAFE_getByType(Svg).instance.toDataURL = (done) => done(btoa('pixels'));
  await choose('Share chart image');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/population_all_\d{8}\.png$/), {
    mimeType: 'image/png',
  });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('pixels');
});
