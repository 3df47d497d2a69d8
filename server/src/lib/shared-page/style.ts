import { palettes, radii, sizes } from '@miradouro/domain/design/tokens';
import { colourVariables } from '@miradouro/domain/export/report-document';
import { markup } from '@miradouro/domain/markup';

/** What the report needs on a screen. */
export const SCREEN_STYLE = markup`
<meta name="color-scheme" content="light dark">
<style>
  @font-face { font-family: Inter; src: url(/i/inter.woff2); font-weight: 100 900; font-display: swap }
  @font-face { font-family: "Source Serif 4"; src: url(/i/source-serif.woff2); font-weight: 600; font-display: swap }
  @media screen and (prefers-color-scheme: dark) { ${colourVariables(palettes.dark)} }
  body { background: var(--background) }
  main { display: grid; grid-template-columns: 100%; gap: 12px; padding: 24px 16px 40px;
    max-width: ${sizes.readableColumn}px; margin: auto }
  section { background: var(--card); border: 1px solid var(--hairline);
    border-radius: ${radii.card}px; padding: 16px }
  h2 { margin-bottom: .6em }
  .latest, .change { color: var(--muted); font-size: .875rem }
  .latest strong { font-size: min(3.25rem, 140vw / var(--digits)); font-weight: 200; line-height: 1.15;
    white-space: nowrap }
  .latest span { display: inline-block }
  .language { float: right; margin: -12px 0 0; padding: 12px 0 12px 12px; color: var(--muted); font-size: .875rem }
  .latest strong, .change b { color: var(--text) }
  nav { display: flex; flex-wrap: wrap; gap: 8px }
  section nav { margin-bottom: 12px }
  section nav:last-child { margin: 12px 0 0 }
  nav a { display: flex; align-items: center; min-height: ${sizes.touchTarget}px; padding: 0 16px;
    border-radius: 22px; background: var(--raised); color: var(--text);
    font-size: .875rem; font-weight: 600; text-decoration: none }
  nav a:hover { text-decoration: underline }
  nav .main, nav [aria-current] { background: var(--accent); color: var(--onAccent) }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
  .scrolls { overflow-x: auto }
  th, td { padding: .55em 0 .55em .8em; font-size: .875rem }
  th:first-child { padding-left: 0 }
  @media (width < 560px) { .wide { display: none } }
  @media (width >= 560px) { .narrow { display: none } }
  @media print { nav, .language, .narrow { display: none } .wide { display: block } }
</style>`;
