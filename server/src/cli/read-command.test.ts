import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runScript } from '../../../dev/scripts';

async function read(content, ...options) {
  const folder = await mkdtemp(join(tmpdir(), 'miradouro-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'file'), content);
  return runScript('server/src/cli/data.ts', ['read', 'file', ...options], {
    env: { DATABASE_URL: '', INIT_CWD: folder },
    reject: false,
  });
}

test('prints series, with no database', async () => {
  const { stdout } = await read('Ano;Voos\n2022;1,5\n2023;2 e\n', '--source', 'eurostat');
  const observations = [
    { period: '2022', value: 1.5, status: 'final', flag: null },
    { period: '2023', value: 2, status: 'estimate', flag: 'e' },
  ];
  expect(JSON.parse(stdout)).toEqual({
    series: [{ labels: ['Voos'], periodicity: 'annual', observations }],
  });
});

test('prints releases', async () => {
  const { stdout } = await read(
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Preços\nDTSTART:20270701T100000Z\nEND:VEVENT\nEND:VCALENDAR',
  );
  expect(JSON.parse(stdout)).toEqual({
    releases: [{ title: 'Preços', scheduledAt: '2027-07-01T10:00:00Z' }],
  });
});

test('fails with the cause when the layout is unclear', async () => {
  expect(await read('Ilha;Voos\nSul;5\n')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('The layout is unclear'),
  });
});
