import { palettes } from '@miradouro/domain/design/tokens';
import type { Look } from './system-look';

/** Makes what the browser draws and speaks (scroll bars, focus ring, voice) match the app. */
export function applySystemLook({ scheme, language }: Look): void {
  const { background, text } = palettes[scheme];
  const page = document.documentElement;
  page.lang = language === 'pt' ? 'pt-PT' : 'en-GB';
  page.style.colorScheme = scheme;
  page.style.backgroundColor = background;
  page.style.setProperty('--focus-ring', text);
  page.style.setProperty('--focus-gap', background);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
