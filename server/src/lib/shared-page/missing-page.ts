import type { RetiredIndicator } from '@miradouro/domain/api/catalog';
import { reportDocument } from '@miradouro/domain/export/report-document';
import { textOf, type Language } from '@miradouro/domain/language';
import { markup } from '@miradouro/domain/markup';
import { SCREEN_STYLE } from './style';
import { pageWords } from './words';

/** For a link to an indicator that was retired, or that never was. */
export function missingPage(retired: RetiredIndicator | undefined, language: Language): string {
  const words = pageWords[language];
  const title = retired ? words.retired(textOf(retired, 'name', language)) : words.unknown;
  return reportDocument({
    language,
    title,
    head: SCREEN_STYLE,
    body: markup`<main>
      <h1>${title}</h1>
      ${retired && markup`<p>${textOf(retired, 'reason', language)}</p>`}
      <nav><a class="main" href="/themes">${words.browse}</a></nav>
    </main>`,
  });
}
