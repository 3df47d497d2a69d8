import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or the first one on the PATH. */
export function chromiumOptions(): { executablePath: string } {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return { executablePath };
}
