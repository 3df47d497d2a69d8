import { readFile } from 'node:fs/promises';

export async function fontReply(file: URL): Promise<Response> {
  return new Response(await readFile(new URL(file.href)), {
    headers: { 'Content-Type': 'font/woff2', 'Cache-Control': 'public, max-age=2592000' },
  });
}
