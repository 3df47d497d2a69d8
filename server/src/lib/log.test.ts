import { execa } from 'execa';
import { expect, test } from 'vitest';

test('a logged error is one JSON line, without the row, device IDs or e-mail addresses', async () => {
  const script = `
    import { log } from ${JSON.stringify(new URL('./log.ts', import.meta.url))};
    const err = new Error('3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f wrote\\nana.sousa@example.org');
    log.error({ err: Object.assign(err, { code: '23505', detail: 'Key (token)=(s3cret)' }) }, 'no');`;
  const { stdout } = await execa(process.execPath, ['--import', 'tsx', '--input-type', 'module'], {
    input: script,
    env: { LOG_LEVEL: 'info' },
  });
  expect(JSON.parse(stdout)).toMatchObject({
    level: 'error',
    msg: 'no',
    err: { code: '23505', message: '[hidden] wrote\n[hidden]' },
  });
  expect(stdout).not.toMatch(/s3cret|3f2b8c1e|sousa/);
});
