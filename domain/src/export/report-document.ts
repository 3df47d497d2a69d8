import { palettes, type Palette } from '../design/tokens';
import type { Language } from '../language';
import { markup, type Markup } from '../markup';

const LANGUAGE_TAGS = { pt: 'pt-PT', en: 'en-GB' } as const;

export function colourVariables({ series, ...named }: Palette): Markup {
  return markup`:root {
    ${Object.entries(named).map(([name, colour]) => `--${name}:${colour};`)}
    ${series.map((colour, index) => `--series-${index}:${colour};`)}
  }`;
}

const STYLE = markup`
  ${colourVariables(palettes.light)}
  * { box-sizing: border-box; margin: 0 }
  body { font: 1rem/1.45 Inter, Helvetica, Arial, sans-serif; color: var(--text); overflow-wrap: break-word }
  h1 { font: 600 1.75rem/1.2 "Source Serif 4", Georgia, serif; margin: .2em 0 .3em }
  h2 { font-size: 1rem; font-weight: 600 }
  b, th { font-weight: 600 }
  svg { display: block; width: 100%; height: auto }
  .authority { color: var(--accent); font-size: .875rem; font-weight: 600 }
  .note, dt, thead { color: var(--muted); font-size: .8125rem }
  .note { margin-top: .4em }
  dl { display: flex; flex-wrap: wrap; gap: .7em 2.2em }
  dl div { min-width: 0 }
  dl div:first-child { width: 100% }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { text-align: right; border-bottom: 1px solid var(--hairline) }
  th:first-child { text-align: left }
  tbody { white-space: nowrap }
  tbody th { font-weight: 400 }
  sup { line-height: 0 }`;

interface DocumentParts {
  language: Language;
  title: string;
  head: Markup;
  body: Markup;
}

/** A whole HTML page with the report's base style. It loads nothing. */
export function reportDocument({ language, title, head, body }: DocumentParts): string {
  return markup`<!doctype html>
<html lang="${LANGUAGE_TAGS[language]}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE}</style>
  ${head}
</head>
<body>${body}</body>
</html>`.markup;
}
