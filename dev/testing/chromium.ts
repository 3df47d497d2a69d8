import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or the first one on the PATH. */
export function chromiumOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath };
}
