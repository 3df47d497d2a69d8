import { hash } from 'node:crypto';

type Bytes = Buffer<ArrayBuffer>;

/** A public body that is serialised once, and compressed once for each encoding asked for. */
export interface PreparedReply {
  type: string;
  tag: string;
  bytes: Bytes;
  compressed: Record<string, Promise<Buffer>>;
}

export function prepareText(text: string | Buffer, type: string): PreparedReply {
  const bytes = Buffer.from(text);
  const tag = `"${hash('sha256', bytes, 'base64url').slice(0, 16)}"`;
  return { type, tag, bytes, compressed: {} };
}

export function prepareJson(body: unknown): PreparedReply {
  return prepareText(JSON.stringify(body), 'application/json');
}

/** Lets a proxy keep a reply for a second. Browsers and phones always ask again. */
export function publicCacheHeaders(): Record<string, string> {
  return {
    'Cache-Control': 'public, max-age=0, s-maxage=1',
    // nginx counts in whole seconds and would keep it for up to two. This ends with the present one.
    'X-Accel-Expires': `@${Math.floor(Date.now() / 1000)}`,
    Vary: 'Accept-Encoding',
  };
}

export function etagOf(tag: string): string {
  return `W/${tag}`;
}

export function replyHead(
  { tag, type }: PreparedReply,
  heldTags: string | null | undefined,
): { status: number; headers: Record<string, string> } {
  const headers = publicCacheHeaders();
  headers.ETag = etagOf(tag);
  if (heldTags?.includes(tag)) return { status: 304, headers };
  headers['Content-Type'] = type;
  return { status: 200, headers };
}

/** For a Next.js route, which compresses by itself. */
export function sendPrepared(request: Request, reply: PreparedReply): Response {
  const head = replyHead(reply, request.headers.get('If-None-Match'));
  return new Response(head.status === 304 ? null : reply.bytes, head);
}
