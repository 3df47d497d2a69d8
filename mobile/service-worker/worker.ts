import { Serwist, type PrecacheEntry } from 'serwist';
import { followNotificationClicks } from './notification-clicks';

/** The files of this release. The build fills it in. */
declare const APP_FILES: PrecacheEntry[];

const SERVER_PATHS = /^\/(api|admin|i|_next)([/?]|$)/;

followNotificationClicks(SERVER_PATHS);

// A new worker waits for a page's SKIP_WAITING, since taking over deletes the files of the old one.
new Serwist({
  precacheEntries: APP_FILES,
  precacheOptions: {
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS, /^[^?]*\.\w+(\?|$)/],
  },
  clientsClaim: true,
}).addEventListeners();
