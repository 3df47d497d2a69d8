// A live region is only read when it was on the page before its text changed.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

const KEPT_MS = 3000;

/** Has a screen reader say something without moving its focus. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
