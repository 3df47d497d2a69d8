import { fontReply } from '../../../lib/shared-page/font-reply';

export function GET(): Promise<Response> {
  return fontReply(
    new URL(
      '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2',
      import.meta.url,
    ),
  );
}
