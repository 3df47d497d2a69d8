import { palettes } from '@miradouro/domain/design/tokens';
import { artwork } from './artwork.mjs';

/** The page that Expo adds its scripts to. It shows the mark until the app takes its place. */
export const WEB_PAGE = `<!doctype html>
<html lang="pt-PT">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="theme-color" content="${palettes.dark.background}">
<meta name="description" content="Estatísticas oficiais da região, mesmo sem rede.">
<title>Miradouro</title>
<link rel="icon" href="/favicon.svg" type="image/svg+xml">
<link rel="apple-touch-icon" href="/icon-192.png">
<style>
html, body, #root { height: 100%; margin: 0 }
html { background: ${palettes.light.background} }
@media (prefers-color-scheme: dark) { html { background: ${palettes.dark.background} } }
body { overflow: hidden; -webkit-font-smoothing: antialiased }
#root { display: flex }
#splash { width: 112px; margin: auto }
:root :focus-visible { outline: 2px solid var(--focus-ring); outline-offset: -2px; box-shadow: inset 0 0 0 3px var(--focus-gap) }
</style>
</head>
<body>
<noscript>O Miradouro precisa de JavaScript. Miradouro needs JavaScript.</noscript>
<div id="root"><div id="splash" role="img" aria-label="Miradouro">${artwork.rounded}</div></div>
</body>
</html>
`;
