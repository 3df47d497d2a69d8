import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { renderInApp } from '../../testing/render';
import { FOLLOWED_THEMES } from '../alerts/followed-themes';
import { CalendarScreen } from './calendar-screen';
import { ComingUp } from './coming-up';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const YEAR = new Date().getFullYear() + 1;
const FEED = '//statistics.example/api/calendar.ics?themes=population,tourism&lang=en';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const titles = () => screen.queryAllByText(/^Yearbook/).map(({ props }) => props.children);
const picker = () => screen.UNSAFE_getByType(DateTimePicker).props;
const openCalendar = () =>
  renderInApp(<CalendarScreen />, { services: { apiUrl: 'https://statistics.example/api' } });

async function chooseBothThemes() {
  await press('Subscribe in my calendar');
  expect(screen.getByRole('button', { name: 'Open in my calendar app' })).toBeDisabled();
  await press(/Tourism/, 'checkbox');
  await press(/Population/, 'checkbox');
}

test("any day in the system's picker stands for its month, and All months undoes it", async () => {
  await openCalendar();
  await press('All months');
  expect(picker().minimumDate).toEqual(new Date(YEAR, 2, 1));
  expect(picker().maximumDate.toDateString()).toBe(new Date(YEAR, 3, 30).toDateString());
  await act(async () => picker().onValueChange({}, new Date(YEAR, 3, 29)));
  if (Platform.OS === 'ios') await press(`Show April ${YEAR}`);
  expect(titles()).toEqual(['Yearbook: Tourism']);

  await press(`April ${YEAR}`);
  if (Platform.OS === 'ios') await press('All months');
  else await act(async () => picker().onNeutralButtonPress());
  expect(titles()).toHaveLength(2);
});

test('filters that match nothing say so, and can be cleared with no network', async () => {
  const { device } = await openCalendar();
  await act(() => device.setNetwork({ connected: false }));
  await press('All themes');
  await press(/Population/, 'checkbox');
  await press('Show 1 release');
  expect(titles()).toEqual(['Yearbook: Population']);
  await userEvent.type(screen.getByLabelText('Search releases'), 'tour');
  expect(screen.getByText('No releases match these filters')).toBeOnTheScreen();
  await press('Clear');
  expect(titles()).toHaveLength(2);
});

test('subscribing hands the feed to the calendar app and remembers its themes', async () => {
  const { data } = await openCalendar();
  await chooseBothThemes();
  await press('Open in my calendar app');
  await press('Copy address');
  await screen.findByText('Address copied');
  expect(openURL).toHaveBeenCalledWith(`webcal:${FEED}`);
  expect(setStringAsync).toHaveBeenCalledWith(`https:${FEED}`);
  expect(data.stored(FOLLOWED_THEMES).store.getState()).toContainEqual({
    themeId: 'tourism',
    inCalendarFeed: true,
    pushEnabled: false,
  });
});

test('a phone with no app for the link offers the address', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openCalendar();
  await chooseBothThemes();
  await press('Open in my calendar app');
  await screen.findByText(/^No app on this device/);
  await press('Share address');
  expect(JSON.stringify(share.mock.lastCall)).toContain(`https:${FEED}`);
});

test('Coming up leads to the release', async () => {
  const { address } = await renderInApp(<ComingUp />, { language: 'pt' });
  await press(/Anuário: Turismo/, 'link');
  expect(address()).toBe('/calendar?release=tourism-yearbook');
});
