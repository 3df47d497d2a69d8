import { apiUrl } from '../api-url';
import iconFont from '../generated/icons.ttf';
import { FONT_FILES } from '../lib/theme/font-files';

// Imported first, so that these download while the rest of the app starts up.
// Links in the page itself would take bandwidth from the script, which everything waits for.

function preload(as: 'font' | 'fetch', href: string): void {
  const link = { rel: 'preload', as, href, crossOrigin: 'anonymous' };
  document.head.append(Object.assign(document.createElement('link'), link));
}

/** A browser that is set to keep no data refuses even to be asked. */
function isFirstVisit(): boolean {
  try {
    return localStorage.length === 0;
  } catch {
    return true;
  }
}

if (isFirstVisit()) preload('fetch', `${apiUrl}/catalog`);
for (const file of [...Object.values(FONT_FILES), iconFont]) preload('font', String(file));
