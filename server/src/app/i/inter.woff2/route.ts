import { fontReply } from '../../../lib/shared-page/font-reply';

export function GET(): Promise<Response> {
  return fontReply(
    new URL('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2', import.meta.url),
  );
}
