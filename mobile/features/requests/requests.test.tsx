import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp } from '../../testing/open-app';

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function press(device, name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => device.clock.advance());
}

async function openForm(query = '', options = {}) {
  const app = await openApp(`/settings/request${query}`, options);
  await screen.findByLabelText('Title');
  return app;
}

it('shows errors beside their fields, then sends the trimmed text and shows its reference', async () => {
  const { device } = await openForm();
  await type('Title', ' ab ');
  await type('Description (optional)', 'x'.repeat(1001));
  await type('E-mail (optional)', 'ana@');
  await press(device, 'Send request');
  expect(screen.getAllByRole('alert')).toHaveLength(3);

  await type('Title', ' Electric cars ');
  await type('Description (optional)', '');
  await type('E-mail (optional)', 'ana@example.com ');
  await press(device, /Theme \(optional\)/);
  await press(device, /Tourism/, 'radio');
  await press(device, 'Send request');
  expect(screen.getByText('R-2026-0001')).toBeOnTheScreen();
  expect(device.server.records.requests).toMatchObject([
    { title: 'Electric cars', themeId: 'tourism', email: 'ana@example.com' },
  ]);
  expect(JSON.parse(device.disk.get('value/request-drafts')).data).toEqual({});
});

it('keeps a draft across a restart, and offers it beside the title from a search', async () => {
  const { device } = await openForm();
  await type('Title', 'Wine');
  await type('Description (optional)', 'By grape');
  screen.unmount();
  await openForm('?title=Bananas', { device });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bananas');
  await press(device, 'Continue the draft');
  expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue('By grape');
});

it('lets a refused request be sent again, and then blocks its title', async () => {
  const { device } = await openForm('?title=Bananas');
  device.server.inject({ status: 429 }, { path: '/requests', times: 1 });
  await press(device, 'Send request');
  await press(device, 'Edit and send again');
  await press(device, 'Send request');
  await press(device, 'My requests', 'link');
  expect(await screen.findAllByText('Sent')).toHaveLength(1);

  act(() => router.push('/settings/request?title=BANANAS'));
  await press(device, 'Send request');
  expect(screen.getByRole('alert')).toHaveTextContent(/in the last 24 hours/);
});
