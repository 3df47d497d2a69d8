import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { read, utils } from 'xlsx';
import { sourceOf } from '../../../domain/testing/figures';
import { reportOf } from '../../../domain/testing/reports';
import { renderInApp } from '../../testing/render';
import { ExportButton } from './export-button';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const { presentation } = reportOf(sourceOf('2024', [4000, -12.345], { nameEn: '=1+1' }));

beforeEach(() => shareAsync.mockReset());

async function openSheet() {
  const app = await renderInApp(<ExportButton presentation={presentation} />);
  await userEvent.press(screen.getByRole('button', { name: 'Export' }));
  return app;
}

async function exportAs(format: string) {
  await userEvent.press(screen.getByText(format));
  await waitFor(() => expect(screen.queryByText(format)).toBeNull());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

test('CSV is written under its name and handed to the share sheet', async () => {
  await openSheet();
  const { file, mimeType } = await exportAs('CSV');
  expect(file.name).toMatch(/^population_5y_\d{8}\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect(await file.text()).toContain('2025,-12.345,final');
});

test('Excel holds numbers as numbers, and a formula as text', async () => {
  await openSheet();
  const { Sheets } = read(await (await exportAs('Excel')).file.bytes());
  expect(utils.sheet_to_json(Sheets.Data)).toMatchObject([{ Value: 4000 }, { Value: -12.345 }]);
  expect(Sheets.Metadata.B2).toMatchObject({ t: 's', v: '=1+1' });
  expect(Sheets.Metadata.B2.f).toBeUndefined();
});

test('offline, Excel is disabled and the PDF is printed and renamed', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'random.pdf');
    printed.write(html);
    return { uri: printed.uri };
  });
  const { device } = await openSheet();
  await act(async () => device.setNetwork({ connected: false }));
  expect(screen.getByText('Excel')).toBeDisabled();
  const { file } = await exportAs('PDF');
  expect(file.name).toMatch(/^population_5y_\d{8}\.pdf$/);
  expect(await file.text()).toContain('<b>4,000</b>');
});

test('a failure is shown, and the sheet stays for another try', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No space left'));
  await openSheet();
  await userEvent.press(screen.getByText('JSON'));
  expect(await screen.findByText(/^That did not work/)).toBeOnTheScreen();
  expect(JSON.parse(await (await exportAs('JSON')).file.text()).observations).toHaveLength(2);
});
