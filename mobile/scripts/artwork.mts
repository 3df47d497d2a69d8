import { skies } from '@miradouro/domain/design/skies';

// The mark: a sun over the sea, seen past a cliff that rises like a bar chart.
// It fills 0 to 100 both ways, and runs on past that for Android, which crops and moves its layers.

const { zenith, middle, horizon, light, sea, farLand, nearLand } = skies.dusk;

const SKY = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="62">
    <stop stop-color="${zenith}"/>
    <stop offset=".55" stop-color="${middle}"/>
    <stop offset="1" stop-color="${horizon}"/>
  </linearGradient>
  <path d="M-25-25h150v150H-25z" fill="url(#sky)"/>`;

const SUN = `
  <path d="M16 62a20 20 0 0 1 40 0z" fill="${light}"/>
  <path d="M21 69h30M26 76h20M31 83h10" stroke="${light}" stroke-width="2.6" stroke-linecap="round"/>`;

const VIEW = `
  <path d="M-25 62h150v63H-25z" fill="${sea}"/>
  ${SUN}
  <path d="M61 125V52h13V39h13V26h38v99z" fill="${farLand}"/>
  <path d="M48 125V91h13V78h13V65h13V52h38v73z" fill="${nearLand}"/>`;

function svg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

const SQUARE = '0 0 100 100';
const ANDROID_LAYER = '-25 -25 150 150';

export const artwork = {
  square: svg(SQUARE, SKY + VIEW),
  rounded: svg(
    SQUARE,
    `<clipPath id="corners"><rect width="100" height="100" rx="23"/></clipPath>
     <g clip-path="url(#corners)">${SKY + VIEW}</g>`,
  ),
  background: svg(ANDROID_LAYER, SKY),
  foreground: svg(ANDROID_LAYER, VIEW),
  /** For themed icons, which keep only the shape. */
  silhouette: svg('-14 13 100 100', SUN),
};
