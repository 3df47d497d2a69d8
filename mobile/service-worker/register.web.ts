import { openDeviceData } from '../lib/device-data';

const UPDATE_INTERVAL = 60 * 60 * 1000;

/** Caching the whole app waits for this, so that it takes no bandwidth from the first screen. */
async function firstScreenLoaded(apiUrl: string): Promise<void> {
  const { store } = (await openDeviceData(apiUrl)).published;
  if (!store.getState().catalog) await new Promise((resolve) => store.subscribe(resolve));
  await new Promise(requestAnimationFrame);
  await document.fonts.ready;
}

function holdsTypedText(): boolean {
  const fields = 'textarea, input:not([type=checkbox], [type=radio])';
  return [...document.querySelectorAll<HTMLInputElement>(fields)].some(({ value }) => value !== '');
}

/** Moves to a new release at a moment when a reload interrupts nothing. */
function followReleases(registration: ServiceWorkerRegistration, isUnused: () => boolean): void {
  let { controller } = navigator.serviceWorker;
  let isOutdated = false;

  function upgrade(): void {
    if (!isUnused() || holdsTypedText()) return;
    if (isOutdated) location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  // Offline the check fails, and the next one makes up for it.
  const checkForRelease = (): void => void Promise.allSettled([registration.update()]);
  const watchInstall = (): void =>
    registration.installing?.addEventListener('statechange', upgrade);

  navigator.serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = controller !== null;
    controller = navigator.serviceWorker.controller;
    upgrade();
  });
  registration.addEventListener('updatefound', watchInstall);
  document.addEventListener('visibilitychange', () =>
    document.hidden ? upgrade() : checkForRelease(),
  );
  setInterval(checkForRelease, UPDATE_INTERVAL);
  watchInstall();
  upgrade();
}

export async function registerServiceWorker(apiUrl: string): Promise<void> {
  // Browsers offer workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  let wasTouched = false;
  for (const event of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(event, () => (wasTouched = true), { once: true, capture: true });
  }
  await firstScreenLoaded(apiUrl);
  await navigator.serviceWorker.register('/sw.js').then(
    (registration) => followReleases(registration, () => document.hidden || !wasTouched),
    (error: unknown) => console.warn('The app could not be kept for offline use.', error),
  );
}
