import { screen, userEvent } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { HomeScreen } from '../home/home-screen';
import { LanguageScreen } from './language-screen';

test('a new language reaches a screen that is already open', async () => {
  await renderInApp(
    <>
      <HomeScreen />
      <LanguageScreen />
    </>,
  );
  expect(await screen.findByText('persons · 2025 · ▲ 0.2% on 2024')).toBeOnTheScreen();
  expect(screen.getByText('812,440')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('radio', { name: 'Português' }));
  expect(await screen.findByText('812 440')).toBeOnTheScreen();
  expect(screen.getByText('Dormidas')).toBeOnTheScreen();
});
