import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { OfflineSection } from '../offline/offline-section';
import { SaveButton } from './save-button';
import { SaveThemeButton } from './save-theme-button';
import { SavedScreen } from './saved-screen';

async function renderSaved(options?) {
  const app = await renderInApp(<SavedScreen />, options);
  // The list draws more rows on a timer of its own, which would fire outside `act`.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  return app;
}

async function press(device, name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(() => device.clock.advance());
}

it('saves everything with progress, and offers Retry after three failures', async () => {
  const { device } = await renderSaved();
  device.server.inject({ status: 503 }, { path: '/observations', times: 1 });
  device.server.inject({ status: 503 }, { path: '/births', times: 3 });
  await press(device, 'Save everything');
  await act(() => device.clock.advance(1000));
  expect(screen.getByText('Syncing 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await act(() => device.clock.advance(2000));
  await press(device, 'Failed · Retry: Live births');
  expect(screen.getAllByText('Synced')).toHaveLength(3);
});

it("removes by a screen reader's action, and undoes it with no network", async () => {
  const { device } = await renderSaved();
  await press(device, 'Save everything');
  await act(() => device.setNetwork({ connected: false }));
  const stored = device.disk.get('saved/births');
  fireEvent(screen.getByRole('button', { name: /^Live births/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  expect(screen.queryByText('Live births')).toBeNull();
  await press(device, 'Undo');
  expect(screen.getAllByText('Synced')).toHaveLength(3);
  expect(JSON.parse(device.disk.get('saved/births'))).toEqual(JSON.parse(stored));
});

it('says why a saved indicator was retired', async () => {
  const { device } = await renderSaved({ language: 'pt' });
  await press(device, 'Guardar tudo');
  device.server.publish('births', { retired: true });
  await act(() => device.announce());
  expect(screen.getByText('Deixou de ser publicado. O inquérito terminou.')).toBeOnTheScreen();
  await press(device, 'Remover: Nados-vivos');
  expect(screen.queryByText('Descontinuado')).toBeNull();
});

it('does not say "Saved" until there is room on the disk', async () => {
  const { device } = await renderInApp(<SaveButton indicatorId="births" />);
  device.diskIsFull = true;
  await press(device, 'Save offline');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  device.diskIsFull = false;
  await press(device, 'Could not save · Retry');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeSelected();
});

it('saves a theme, and clears it only after asking', async () => {
  const { device, data } = await renderInApp(
    <>
      <SaveThemeButton themeId="population" />
      <OfflineSection />
    </>,
  );
  await press(device, 'Save theme offline');
  expect(screen.getByText('Theme saved')).toBeOnTheScreen();
  await press(device, 'Clear offline data');
  expect([...data.saved.store.getState().keys()]).toEqual(['residents', 'births']);
  await press(device, 'Clear');
  expect(screen.getByText('0 kB')).toBeOnTheScreen();
});
