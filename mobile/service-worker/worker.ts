import { Serwist, type PrecacheEntry } from 'serwist';

/** The files of this release. The build fills it in. */
declare const APP_FILES: PrecacheEntry[];

// A new worker waits for a page's SKIP_WAITING, since taking over deletes the files of the old one.
new Serwist({
  precacheEntries: APP_FILES,
  precacheOptions: {
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|admin|i|_next)([/?]|$)/, /^[^?]*\.\w+(\?|$)/],
  },
  clientsClaim: true,
}).addEventListeners();
